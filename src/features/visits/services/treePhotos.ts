import { desc } from 'drizzle-orm';

import { isLivePhotoInVisit, isLiveVisitInTree, type Photo, photos, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

export type TreePhoto = Pick<
  Photo,
  'id' | 'visitId' | 'width' | 'height' | 'localPath' | 'thumbnailPath'
>;

/** Returns the tree's live photos in timeline order, with only the columns that showing needs. */
export function listTreePhotos(diary: Diary, treeId: string): Promise<TreePhoto[]> {
  const { id, visitId, width, height, localPath, thumbnailPath } = photos;
  return diary.database.read
    .select({ id, visitId, width, height, localPath, thumbnailPath })
    .from(visits)
    .innerJoin(photos, isLivePhotoInVisit(visits.id))
    .where(isLiveVisitInTree(treeId))
    .orderBy(desc(visits.takenAt), desc(visits.id), photos.sortIndex);
}
