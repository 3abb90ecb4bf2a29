import { and, eq, sql, type SQL } from 'drizzle-orm';

import { matchAny } from '../../db/bulk.ts';
import type { Queryable } from '../../db/client.ts';
import { memberships, trees } from '../../db/schema/trees.ts';
import { getTreeRole, type TreeAccess } from './rules.ts';

const NO_ACCESS: TreeAccess = { role: 'stranger', isTreeDeleted: false };

/** The condition that joins `trees` with the membership of `userId`; null is an anonymous viewer. */
export function matchMembership(userId: string | null): SQL | undefined {
  if (userId === null) return sql`false`;
  return and(eq(memberships.treeId, trees.id), eq(memberships.userId, userId));
}

/** Reads without locking, so it serves reads. Writes take their access from `lockTrees`. */
export async function findTreeAccesses(
  db: Queryable,
  userId: string,
  treeIds: string[],
): Promise<Map<string, TreeAccess>> {
  if (treeIds.length === 0) return new Map();
  const rows = await db
    .select({
      id: trees.id,
      ownerId: trees.ownerId,
      deletedAt: trees.deletedAt,
      membership: { userId: memberships.userId, endedAt: memberships.endedAt },
    })
    .from(trees)
    .leftJoin(memberships, matchMembership(userId))
    .where(matchAny(trees.id, [...new Set(treeIds)]));

  return new Map(
    rows.map(({ id, ownerId, deletedAt, membership }) => [
      id,
      { role: getTreeRole(userId, ownerId, membership), isTreeDeleted: deletedAt !== null },
    ]),
  );
}

/** An unknown tree gives the same result as a stranger's. */
export async function findTreeAccess(
  db: Queryable,
  userId: string,
  treeId: string,
): Promise<TreeAccess> {
  const accesses = await findTreeAccesses(db, userId, [treeId]);
  return accesses.get(treeId) ?? NO_ACCESS;
}
