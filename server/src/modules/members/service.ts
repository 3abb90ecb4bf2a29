import { and, eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { memberships, trees } from '../../db/schema/trees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { assertOwner, canReadTree, createTreeNotFoundError } from '../permissions/rules.ts';
import { emitWholeTrees } from '../sync/emit.ts';
import { getMemberIds, getTreeAccess, lockTree, lockUser } from '../sync/locks.ts';
import { formatMembershipId } from '../sync/records.ts';
import { runSyncWrite } from '../sync/write.ts';
import { revokeInvites } from './revokeInvites.ts';

const MAX_MEMBER_COUNT = 100;

interface MemberKey {
  treeId: string;
  userId: string;
}

interface AddMemberOptions extends MemberKey {
  /** When omitted, a returning keeper's earlier choice stands, and a new keeper is shown. */
  isHiddenFromPublic?: boolean;
  /** Runs under the tree's lock, before any write. It throws to refuse, as for a revoked invite. */
  authorize?: (tx: Queryable) => Promise<unknown>;
}

function matchMember({ treeId, userId }: MemberKey): SQL | undefined {
  return and(eq(memberships.treeId, treeId), eq(memberships.userId, userId));
}

/** Makes `userId` a keeper. For a current member it changes nothing. */
export function addMember(
  { db, clock }: Dependencies,
  { treeId, userId, isHiddenFromPublic, authorize }: AddMemberOptions,
): Promise<{ wasAlreadyMember: boolean }> {
  return runSyncWrite(db, async (write) => {
    await lockUser(write.tx, userId, 'share');
    const tree = await lockTree(write.tx, treeId);
    await authorize?.(write.tx);
    if (tree.deletedAt !== null) throw createTreeNotFoundError();
    if (canReadTree(getTreeAccess(tree, userId))) return { wasAlreadyMember: true };

    const memberIds = getMemberIds(tree);
    if (memberIds.length >= MAX_MEMBER_COUNT) {
      throw new ApiError('member_limit_reached', `A tree has at most ${MAX_MEMBER_COUNT} members.`);
    }

    const joinedAt = clock.now();
    await write.tx
      .insert(memberships)
      .values({ treeId, userId, joinedAt, isHiddenFromPublic: isHiddenFromPublic ?? false })
      .onConflictDoUpdate({
        target: [memberships.treeId, memberships.userId],
        set: { joinedAt, isHiddenFromPublic, endedAt: null },
      });

    write.feed.add(memberIds, 'user', userId);
    write.feed.add(memberIds, 'membership', formatMembershipId({ treeId, userId }));
    await emitWholeTrees(write, new Map([[treeId, [userId]]]));
    return { wasAlreadyMember: false };
  });
}

/**
 * Ends the membership of `userId`, whose visits stay. `actorId` is the owner, which also revokes
 * the open invites, or `userId` itself, which leaves. A repeat changes nothing.
 */
export function removeMember(
  { db, clock }: Dependencies,
  { treeId, userId, actorId }: MemberKey & { actorId: string },
): Promise<void> {
  return runSyncWrite(db, async (write) => {
    const tree = await lockTree(write.tx, treeId);
    const isLeaving = actorId === userId;
    const { role } = getTreeAccess(tree, userId);
    if (!isLeaving) assertOwner(getTreeAccess(tree, actorId));
    if (role === 'stranger') throw createTreeNotFoundError();
    if (role === 'former_keeper') return;
    if (role === 'owner') {
      throw new ApiError('owner_cannot_leave', 'The owner must transfer the tree before leaving.');
    }

    const now = clock.now();
    await write.tx.update(memberships).set({ endedAt: now }).where(matchMember({ treeId, userId }));
    if (!isLeaving) await revokeInvites(write.tx, [treeId], now);

    write.feed.add(getMemberIds(tree), 'membership', formatMembershipId({ treeId, userId }));
    await emitWholeTrees(write, new Map([[treeId, [userId]]]));
  });
}

/** Makes the keeper `userId` the owner, and `actorId` a keeper, whose open invites are revoked. */
export function transferOwnership(
  { db, clock }: Dependencies,
  { treeId, userId, actorId }: MemberKey & { actorId: string },
): Promise<void> {
  return runSyncWrite(db, async (write) => {
    const tree = await lockTree(write.tx, treeId);
    const actorAccess = getTreeAccess(tree, actorId);
    // The former owner repeats the request when its response was lost.
    if (tree.ownerId === userId && canReadTree(actorAccess)) return;
    assertOwner(actorAccess);
    if (getTreeAccess(tree, userId).role !== 'keeper') {
      throw new ApiError('not_found', 'The new owner must be a keeper of the tree.');
    }

    await write.tx.update(trees).set({ ownerId: userId }).where(eq(trees.id, treeId));
    await revokeInvites(write.tx, [treeId], clock.now());

    const memberIds = getMemberIds(tree);
    write.feed.add(memberIds, 'tree', treeId);
    write.feed.add(memberIds, 'membership', formatMembershipId({ treeId, userId }));
    write.feed.add(memberIds, 'membership', formatMembershipId({ treeId, userId: actorId }));
    // Only the owner reads other authors' deleted visits, so both users' views change.
    await emitWholeTrees(write, new Map([[treeId, [userId, actorId]]]));
  });
}

/** Sets the public opt-out of `userId`. A former keeper may too, since their visits stay. */
export function setHiddenFromPublic(
  { db }: Dependencies,
  { treeId, userId, isHiddenFromPublic }: MemberKey & { isHiddenFromPublic: boolean },
): Promise<void> {
  return runSyncWrite(db, async ({ tx, feed }) => {
    const tree = await lockTree(tx, treeId);
    if (getTreeAccess(tree, userId).role === 'stranger') throw createTreeNotFoundError();

    await tx.update(memberships).set({ isHiddenFromPublic }).where(matchMember({ treeId, userId }));
    // A former keeper's cursor needs this commit too, or their device misses a restore that undoes it.
    feed.add([...getMemberIds(tree), userId], 'membership', formatMembershipId({ treeId, userId }));
  });
}

export async function hasOptedOutOfStory(
  { db }: Dependencies,
  member: MemberKey,
): Promise<boolean> {
  return (
    (await db.$count(
      memberships,
      and(matchMember(member), eq(memberships.isHiddenFromPublic, true)),
    )) > 0
  );
}
