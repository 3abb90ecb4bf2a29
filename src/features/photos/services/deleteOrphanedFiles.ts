import { drafts, photos } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import {
  isPhotoIdReserved,
  parsePhotoId,
  PHOTO_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from './photoPaths';

async function listReferencedPhotoIds({ database }: Diary): Promise<Set<string>> {
  // Drafts are read first, so a draft that is saved in between is found among the photos.
  const draftRows = await database.read.select({ photos: drafts.photos }).from(drafts);
  const photoRows = await database.read.select({ id: photos.id }).from(photos);
  const draftFiles = draftRows.flatMap((draft) => draft.photos.map((photo) => photo.file));
  return new Set([...draftFiles, ...photoRows].map(({ id }) => id));
}

/** Deletes the files that an earlier launch wrote and that no photo row or draft refers to. */
export async function deleteOrphanedFiles(diary: Diary): Promise<void> {
  const paths = [
    ...(await diary.files.listFiles(PHOTO_DIRECTORY)),
    ...(await diary.files.listFiles(THUMBNAIL_DIRECTORY)),
  ];
  const referencedIds = await listReferencedPhotoIds(diary);
  for (const path of paths) {
    const photoId = parsePhotoId(path);
    if (!referencedIds.has(photoId) && !isPhotoIdReserved(diary, photoId)) {
      await diary.files.delete(path);
    }
  }
}
