import { and, count, desc, eq, isNotNull, isNull } from 'drizzle-orm';

import { memberships, trees, visits } from '../../db/schema/trees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isVisibleTree } from '../permissions/publicConditions.ts';
import { formerMembershipsSchema, type FormerMemberships } from './schemas.ts';

/** Lists the trees that the user no longer keeps and that still hold visits of theirs. */
export async function listFormerMemberships(
  { db }: Dependencies,
  userId: string,
): Promise<FormerMemberships> {
  const isOwnVisit = and(
    eq(visits.treeId, trees.id),
    eq(visits.authorId, userId),
    isNull(visits.deletedAt),
  );
  const rows = await db
    .select({
      treeId: trees.id,
      treeName: trees.name,
      isPublic: isVisibleTree(userId),
      endedAt: memberships.endedAt,
      visitCount: count(),
      isHiddenFromPublic: memberships.isHiddenFromPublic,
    })
    .from(memberships)
    .innerJoin(trees, eq(trees.id, memberships.treeId))
    .innerJoin(visits, isOwnVisit)
    .where(
      and(eq(memberships.userId, userId), isNotNull(memberships.endedAt), isNull(trees.deletedAt)),
    )
    .groupBy(trees.id, memberships.treeId, memberships.userId)
    .orderBy(desc(memberships.endedAt), trees.id);

  return formerMembershipsSchema.parse({
    memberships: rows.map((row) => ({
      ...row,
      treeName: row.isPublic ? row.treeName : null,
      endedAt: row.endedAt?.toISOString(),
    })),
  });
}
