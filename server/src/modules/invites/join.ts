import { and, eq, not } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { invites } from '../../db/schema/invites.ts';
import { trees, type TreeRow } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import type { StoredObject } from '../../storage/objectStore.ts';
import { hashToken } from '../../tokens.ts';
import { addMember } from '../members/service.ts';
import { isBlocked, isVisibleInInvite } from '../permissions/publicConditions.ts';
import { canReadTree } from '../permissions/rules.ts';
import { findTreeAccess } from '../permissions/service.ts';
import { openPhotoFile } from '../photos/service.ts';
import { selectCoverPhotoId } from '../stories/visits.ts';
import { PERSON_COLUMNS, toPerson, type Person } from '../users/schemas.ts';
import { invitePreviewSchema, type InviteAcceptance, type InvitePreview } from './schemas.ts';
import { isOpenInvite } from './service.ts';

interface OpenInvite {
  tree: TreeRow;
  owner: Person;
  coverPhotoId: string | null;
  expiresAt: Date;
}

/** Throws one `invite_invalid` for an unknown, expired or revoked token, and for a blocked viewer. */
async function getOpenInvite(
  db: Queryable,
  viewerId: string | null,
  token: string,
  now: Date,
): Promise<OpenInvite> {
  const [invite] = await db
    .select({
      tree: trees,
      owner: PERSON_COLUMNS,
      coverPhotoId: selectCoverPhotoId(isVisibleInInvite),
      expiresAt: invites.expiresAt,
    })
    .from(invites)
    .innerJoin(trees, eq(trees.id, invites.treeId))
    .innerJoin(users, eq(users.id, trees.ownerId))
    .where(
      and(
        eq(invites.tokenHash, hashToken(token)),
        isOpenInvite(now),
        not(isBlocked(viewerId, trees.ownerId)),
      ),
    );
  if (!invite) throw new ApiError('invite_invalid', 'This invite is no longer valid.');
  return { ...invite, owner: toPerson(invite.owner) };
}

export async function getInvitePreview(
  { db, clock }: Dependencies,
  viewerId: string | null,
  token: string,
): Promise<InvitePreview> {
  const { tree, owner, coverPhotoId, expiresAt } = await getOpenInvite(
    db,
    viewerId,
    token,
    clock.now(),
  );
  return invitePreviewSchema.parse({
    treeId: tree.id,
    name: tree.name,
    species: tree.species,
    isMemorial: tree.memorial !== null,
    isPublic: tree.privacy === 'public',
    owner,
    coverUrl: coverPhotoId === null ? null : `/invites/${token}/cover`,
    expiresAt: expiresAt.toISOString(),
    isMember: viewerId !== null && canReadTree(await findTreeAccess(db, viewerId, tree.id)),
  });
}

export async function openInviteCover(
  dependencies: Dependencies,
  token: string,
): Promise<StoredObject> {
  const { coverPhotoId } = await getOpenInvite(
    dependencies.db,
    null,
    token,
    dependencies.clock.now(),
  );
  if (coverPhotoId === null) throw new ApiError('not_found', 'The tree has no photo to show.');
  return openPhotoFile(dependencies, coverPhotoId, 'display');
}

export async function acceptInvite(
  dependencies: Dependencies,
  userId: string,
  token: string,
  isHiddenFromPublic: boolean | undefined,
): Promise<InviteAcceptance> {
  const now = dependencies.clock.now();
  const { tree } = await getOpenInvite(dependencies.db, userId, token, now);
  const { wasAlreadyMember } = await addMember(dependencies, {
    treeId: tree.id,
    userId,
    isHiddenFromPublic,
    authorize: (tx) => getOpenInvite(tx, userId, token, now),
  });
  return { treeId: tree.id, wasAlreadyMember };
}
