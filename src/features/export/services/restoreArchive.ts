import {
  deletePhotoFiles,
  PhotoError,
  reservePhotoPaths,
  storeThumbnail,
} from '@/features/photos/core';
import { cloneRecords } from '@/features/trees/core';
import type { PhotoFile } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { isDiskFullError } from '@/shared/utils/errors';

import type { RecordCounts, TaskOptions } from '../types';
import { throwIfCancelled } from '../utils/errors';
import { type Archive, openArchive, throwDamagedError } from './openArchive';
import { requireFreeSpace } from './prepareOriginals';
import { selectMissingRecords } from './selectMissingRecords';

/** The paths come from the new id, never from the archive. */
async function storePhotoFiles(
  diary: Diary,
  photoId: string,
  jpeg: Uint8Array,
): Promise<Pick<PhotoFile, 'localPath' | 'thumbnailPath'>> {
  const paths = reservePhotoPaths(diary, photoId);
  try {
    await diary.files.writeBytes(paths.localPath, jpeg);
    await storeThumbnail(diary, paths);
    return paths;
  } catch (error) {
    await deletePhotoFiles(diary, paths);
    if (error instanceof PhotoError && !isDiskFullError(error)) {
      throwDamagedError(error);
    }
    throw error;
  }
}

async function addMissingRecords(
  diary: Diary,
  archive: Archive,
  { signal, onProgress }: TaskOptions,
): Promise<RecordCounts> {
  const missing = await selectMissingRecords(diary, archive.trees);
  const photoCount = missing.photos.length;
  if (photoCount > 0) {
    const byteCount = missing.photos.reduce((sum, photo) => sum + archive.getByteCount(photo), 0);
    await requireFreeSpace(diary, byteCount);
  }

  let doneCount = 0;
  await cloneRecords(diary, {
    ...missing,
    async storeFiles(photo, photoId) {
      onProgress?.({ step: 'restoring', doneCount, totalCount: photoCount });
      throwIfCancelled(signal);
      doneCount += 1;
      return storePhotoFiles(diary, photoId, await archive.readPhoto(photo));
    },
  });
  return { treeCount: missing.trees.length, visitCount: missing.visits.length, photoCount };
}

/** Adds what the diary lacks and returns the counts. A failure or a cancellation adds nothing. */
export async function restoreArchive(
  diary: Diary,
  uri: string,
  options: TaskOptions = {},
): Promise<RecordCounts> {
  const file = await diary.platform.fileSystem.openReader(uri);
  try {
    return await addMissingRecords(diary, await openArchive(file, diary.platform.crypto), options);
  } finally {
    await file.close();
  }
}
