import { and, eq, isNull } from 'drizzle-orm';

import { visits, type TreeRow, type VisitRow } from '../../db/schema/trees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { getOverridingTimestamp } from '../sync/push/groups.ts';
import { pushOwnChanges } from './pushOwnChanges.ts';

/** Throws `not_found` unless the visit is live, in `tree`, and by the user. */
export async function getOwnVisit(
  { db }: Dependencies,
  userId: string,
  tree: TreeRow,
  visitId: string,
): Promise<VisitRow> {
  const [visit] = await db
    .select()
    .from(visits)
    .where(
      and(
        eq(visits.id, visitId),
        eq(visits.treeId, tree.id),
        eq(visits.authorId, userId),
        isNull(visits.deletedAt),
      ),
    );
  if (!visit) throw new ApiError('not_found', 'No such visit.');
  return visit;
}

/** Soft-deletes the visit on behalf of its author. */
export function deleteOwnVisit(dependencies: Dependencies, visit: VisitRow): Promise<void> {
  // Only a strictly newer group wins, and a phone's clock may have run ahead.
  const deletedAt = getOverridingTimestamp(
    { updatedAt: visit.deletionUpdatedAt.toISOString() },
    { updatedAt: dependencies.clock.now().toISOString() },
  );
  return pushOwnChanges(dependencies, visit.authorId, [
    {
      entity: 'visit',
      id: visit.id,
      createdAt: visit.createdAt.toISOString(),
      groups: { deletion: { updatedAt: deletedAt, deletedAt } },
    },
  ]);
}
