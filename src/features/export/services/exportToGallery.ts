import { writePhotoMetadata } from '@/features/photos/core';
import type { Diary } from '@/lib/diary';
import { exportStrings } from '@/shared/constants/strings/export';

import { buildPhotoFileName } from '../utils/archivePaths';
import { GalleryPermissionError } from '../utils/errors';
import { type Originals, type OriginalsOptions, prepareOriginals } from './prepareOriginals';

export interface GalleryExportResult {
  savedCount: number;
  /** Photos that are missing or unreadable. */
  skippedCount: number;
  isCancelled: boolean;
}

/** Returns `null` if the file is unreadable or no longer a JPEG. */
async function readTaggedPhoto(
  diary: Diary,
  { id, localPath, ...metadata }: Originals['photos'][number],
): Promise<Uint8Array | null> {
  try {
    return writePhotoMetadata(await diary.files.readBytes(localPath), { ...metadata, photoId: id });
  } catch (error) {
    diary.platform.crashReporter.reportError(error);
    return null;
  }
}

async function saveToGallery(diary: Diary, fileName: string, jpeg: Uint8Array): Promise<void> {
  const { fileSystem, photoLibrary } = diary.platform;
  const path = `gallery/${fileName}`;
  try {
    await fileSystem.cacheStore.writeBytes(path, jpeg);
    await photoLibrary.saveToGallery(fileSystem.cacheStore.getUri(path));
  } finally {
    await fileSystem.cacheStore.delete(path);
  }
}

/** Copies photos to the gallery, one at a time, tagged with the diary's date and the tree's pin. */
export async function exportToGallery(
  diary: Diary,
  options: OriginalsOptions = {},
): Promise<GalleryExportResult> {
  const permission = await diary.platform.permissions.request('gallerySave');
  if (permission !== 'granted' && permission !== 'limited') {
    throw new GalleryPermissionError(exportStrings.gallery.permissionDenied);
  }
  const { photos, missingCount } = await prepareOriginals(diary, options);

  const result = { savedCount: 0, skippedCount: missingCount, isCancelled: false };
  for (const [index, photo] of photos.entries()) {
    options.onProgress?.({ step: 'exporting', doneCount: index, totalCount: photos.length });
    if (options.signal?.aborted) {
      return { ...result, isCancelled: true };
    }
    const jpeg = await readTaggedPhoto(diary, photo);
    if (jpeg === null) {
      result.skippedCount += 1;
    } else {
      await saveToGallery(diary, buildPhotoFileName(photo.takenAtLocal, photo.id), jpeg);
      result.savedCount += 1;
    }
  }
  return result;
}
