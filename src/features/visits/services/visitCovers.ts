import { isCoverPhoto, isLiveVisitInTree, type Photo, photos, type Visit, visits } from '@/lib/db';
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
    .innerJoin(photos, isCoverPhoto)
    .where(isLiveVisitInTree(treeId))
    .orderBy(visits.takenAt, visits.id);
}
