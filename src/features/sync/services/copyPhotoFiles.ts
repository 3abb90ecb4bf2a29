import { reservePhotoPaths, storeThumbnail } from '@/features/photos/core';
import type { Photo, PhotoFile } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** An empty file counts as missing. */
export async function hasOriginalFile(
  diary: Diary,
  { localPath }: Pick<Photo, 'localPath'>,
): Promise<boolean> {
  return localPath !== null && Boolean(await diary.files.getByteCount(localPath));
}

/** Returns the photos that `copyPhotoFiles` can copy. */
export async function filterStoredPhotos(diary: Diary, photos: Photo[]): Promise<Photo[]> {
  const areStored = await Promise.all(photos.map((photo) => hasOriginalFile(diary, photo)));
  return photos.filter((_, index) => areStored[index]);
}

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
  if (photo.thumbnailPath === null || !(await source.files.getByteCount(photo.thumbnailPath))) {
    await storeThumbnail(target, paths);
  } else {
    await target.files.copyFrom(source.files.getUri(photo.thumbnailPath), paths.thumbnailPath);
  }
  return paths;
}
