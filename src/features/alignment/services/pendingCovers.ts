import { and, desc, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { isCoverPhoto, isLiveTree, photos, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

export interface PendingCover {
  treeId: string;
  photoId: string;
}

const hasOtherVisit = sql`exists (select 1 from visits as other
  where other.treeId = ${visits.treeId} and other.deletedAt is null and other.id <> ${visits.id})`;

/** The server would refuse an automatic result while it still has the manual one that was reset. */
const hasNoUnsentReset = sql`not (${photos.isOnServer}
  and coalesce(${photos.pendingGroups}, '') like '%alignment%')`;

/** Lists the cover photos that this user may align and this device has not tried, tree by tree. */
export function listPendingCovers(
  { database, userId }: Diary,
  treeId?: string,
): Promise<PendingCover[]> {
  return database.read
    .select({ treeId: visits.treeId, photoId: photos.id })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .innerJoin(trees, eq(trees.id, visits.treeId))
    .where(
      and(
        treeId === undefined ? undefined : eq(visits.treeId, treeId),
        eq(photos.isAlignmentAttempted, false),
        isNull(photos.alignment),
        isNotNull(photos.thumbnailPath),
        hasNoUnsentReset,
        isNull(visits.deletedAt),
        isLiveTree,
        or(eq(visits.authorId, userId), eq(trees.ownerId, userId)),
        hasOtherVisit,
        isCoverPhoto,
      ),
    )
    .orderBy(desc(trees.createdAt), trees.id, photos.createdAt, visits.takenAt);
}
