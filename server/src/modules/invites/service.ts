import { randomUUID } from 'node:crypto';

import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';

import { runTransaction } from '../../db/client.ts';
import { invites } from '../../db/schema/invites.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import { assertOwner, createTreeNotFoundError } from '../permissions/rules.ts';
import { findTreeAccess } from '../permissions/service.ts';
import { getTreeAccess, lockTree, lockUser } from '../sync/locks.ts';
import { runSyncWrite } from '../sync/write.ts';
import type { CreatedInvite, InviteList } from './schemas.ts';

const INVITE_TTL_DAYS = 14;

export function isOpenInvite(now: Date): SQL | undefined {
  return and(isNull(invites.revokedAt), gt(invites.expiresAt, now));
}

/** Holds the tree's lock, so that a concurrent transfer or deletion cannot miss the new invite. */
export function createInvite(
  { db, clock, config }: Dependencies,
  userId: string,
  treeId: string,
): Promise<CreatedInvite> {
  return runTransaction(db, async (tx) => {
    await lockUser(tx, userId, 'share');
    assertOwner(getTreeAccess(await lockTree(tx, treeId), userId));

    const id = randomUUID();
    const token = generateToken();
    const createdAt = clock.now();
    const expiresAt = addMilliseconds(createdAt, INVITE_TTL_DAYS * DAY_MS);
    await tx
      .insert(invites)
      .values({ id, tokenHash: hashToken(token), treeId, createdBy: userId, createdAt, expiresAt });
    return {
      id,
      token,
      url: `${config.PUBLIC_URL}/join/${token}`,
      createdAt: createdAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    };
  });
}

export async function listOpenInvites(
  { db, clock }: Dependencies,
  userId: string,
  treeId: string,
): Promise<InviteList> {
  assertOwner(await findTreeAccess(db, userId, treeId));
  const rows = await db
    .select()
    .from(invites)
    .where(and(eq(invites.treeId, treeId), isOpenInvite(clock.now())))
    .orderBy(desc(invites.createdAt));
  return {
    invites: rows.map(({ id, createdAt, expiresAt }) => ({
      id,
      createdAt: createdAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    })),
  };
}

/** Holds the tree's lock, so that nobody joins after this has returned. */
export function revokeInvite(
  { db, clock }: Dependencies,
  userId: string,
  inviteId: string,
): Promise<void> {
  return runSyncWrite(db, async ({ tx, feed }) => {
    const [invite] = await tx.select().from(invites).where(eq(invites.id, inviteId));
    if (!invite) throw createTreeNotFoundError();
    assertOwner(getTreeAccess(await lockTree(tx, invite.treeId), userId));

    await tx
      .update(invites)
      .set({ revokedAt: clock.now() })
      .where(and(eq(invites.id, inviteId), isNull(invites.revokedAt)));
    // With this commit in its cursor, the owner's device notices a restore from an earlier backup.
    feed.add([userId], 'tree', invite.treeId);
  });
}
