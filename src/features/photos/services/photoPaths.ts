import type { PhotoFile } from '@/lib/db';
import type { Diary } from '@/lib/diary';

export const PHOTO_DIRECTORY = 'photos';
export const THUMBNAIL_DIRECTORY = 'thumbnails';

export type PhotoPaths = Pick<PhotoFile, 'localPath' | 'thumbnailPath'>;

const reservedPhotoIds = new WeakMap<Diary, Set<string>>();

/**
 * Returns the paths to write a photo's files to. A file is written before its row, so the id is
 * also protected from `deleteOrphanedFiles` until the app exits.
 */
export function reservePhotoPaths(diary: Diary, photoId: string): PhotoPaths {
  reservedPhotoIds.set(diary, (reservedPhotoIds.get(diary) ?? new Set<string>()).add(photoId));
  return {
    localPath: `${PHOTO_DIRECTORY}/${photoId}.jpg`,
    thumbnailPath: `${THUMBNAIL_DIRECTORY}/${photoId}.jpg`,
  };
}

export function isPhotoIdReserved(diary: Diary, photoId: string): boolean {
  return reservedPhotoIds.get(diary)?.has(photoId) ?? false;
}

export function parsePhotoId(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).replace(/\..*/, '');
}

export async function deletePhotoFiles(
  diary: Diary,
  paths: Record<keyof PhotoPaths, string | null>,
): Promise<void> {
  for (const path of [paths.localPath, paths.thumbnailPath]) {
    if (path !== null) {
      await diary.files.delete(path);
    }
  }
}
