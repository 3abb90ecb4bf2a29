import { reservePhotoPaths, storeThumbnail } from '@/features/photos/core';
import type { Photo, PhotoFile } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Copies a downloaded photo from `source` into `target`, as the `storeFiles` of `cloneRecords`. */
export async function copyPhotoFiles(
  source: Diary,
  photo: Photo,
  target: Diary,
  targetPhotoId: string,
): Promise<Pick<PhotoFile, 'localPath' | 'thumbnailPath'>> {
  if (photo.localPath === null) {
    throw new Error(`Cannot copy photo ${photo.id}: localPath is null`);
  }
  const paths = reservePhotoPaths(target, targetPhotoId);
  await target.files.copyFrom(source.files.getUri(photo.localPath), paths.localPath);
  if (photo.thumbnailPath === null) {
    await storeThumbnail(target, paths);
  } else {
    await target.files.copyFrom(source.files.getUri(photo.thumbnailPath), paths.thumbnailPath);
  }
  return paths;
}
