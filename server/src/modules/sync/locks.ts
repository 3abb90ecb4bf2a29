import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import { groupBy } from '../../collections.ts';
import { matchAny } from '../../db/bulk.ts';
import type { Queryable } from '../../db/client.ts';
import { selectPlainRows, type PlainRow } from '../../db/plainRows.ts';
import { memberships, trees } from '../../db/schema/trees.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { createTreeNotFoundError, getTreeRole, type TreeAccess } from '../permissions/rules.ts';

// Lock order is user, trees by id, sequences by user id. A tree's lock covers its memberships,
// visits and photos.

export interface LockedTree extends PlainRow<typeof trees> {
  /** Includes ended memberships. */
  memberships: PlainRow<typeof memberships>[];
}

/** 'share' keeps the account from being changed or deleted; 'update' is for doing either. */
export async function lockUser(
  tx: Queryable,
  userId: string,
  strength: 'share' | 'update',
): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for(strength);
  if (!user) throw new ApiError('unauthorized', 'The account no longer exists.');
  return user;
}

/** Locks the trees that match `condition`, and only then reads their memberships. */
export async function lockTrees(tx: Queryable, condition: SQL): Promise<LockedTree[]> {
  const treeRows = await selectPlainRows(tx, trees, condition, sql`ORDER BY id FOR NO KEY UPDATE`);
  if (treeRows.length === 0) return [];

  const treeIds = treeRows.map((tree) => tree.id);
  const membershipRows = await selectPlainRows(
    tx,
    memberships,
    matchAny(memberships.treeId, treeIds),
  );
  const membershipsByTreeId = groupBy(membershipRows, (membership) => membership.treeId);
  return treeRows.map((tree) => ({ ...tree, memberships: membershipsByTreeId.get(tree.id) ?? [] }));
}

/** Throws `not_found` when the tree does not exist. */
export async function lockTree(tx: Queryable, treeId: string): Promise<LockedTree> {
  const [tree] = await lockTrees(tx, eq(trees.id, treeId));
  if (!tree) throw createTreeNotFoundError();
  return tree;
}

/** Locks every tree that `userId` is or was a member of. */
export function lockUserTrees(tx: Queryable, userId: string): Promise<LockedTree[]> {
  const treeIds = tx
    .select({ id: memberships.treeId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return lockTrees(tx, inArray(trees.id, treeIds));
}

export function getTreeAccess(tree: LockedTree, userId: string): TreeAccess {
  const membership = tree.memberships.find((candidate) => candidate.userId === userId);
  return {
    role: getTreeRole(userId, tree.ownerId, membership),
    isTreeDeleted: tree.deletedAt !== null,
  };
}

/** Returns the ids of the current members, the owner included. */
export function getMemberIds(tree: Pick<LockedTree, 'memberships'>): string[] {
  return tree.memberships.filter(({ endedAt }) => endedAt === null).map(({ userId }) => userId);
}
