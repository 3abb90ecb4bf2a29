import { and, eq, isNull } from 'drizzle-orm';

import { type Photo, photos, selectCoverPhotoId, type Visit, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

export interface VisitCover {
  visit: Visit;
  cover: Photo;
}

/** Returns the tree's live visits that have a photo, oldest first. */
export function listVisitCovers(diary: Diary, treeId: string): Promise<VisitCover[]> {
  return diary.database.read
    .select({ visit: visits, cover: photos })
    .from(visits)
    .innerJoin(photos, eq(photos.id, selectCoverPhotoId(visits.id)))
    .where(and(eq(visits.treeId, treeId), isNull(visits.deletedAt)))
    .orderBy(visits.takenAt, visits.id);
}
