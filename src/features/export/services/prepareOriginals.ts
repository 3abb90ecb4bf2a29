import { downloadMissingOriginals } from '@/features/sync/core';
import type { Diary } from '@/lib/diary';
import { MIN_FREE_BYTES } from '@/shared/constants/limits';
import { exportStrings } from '@/shared/constants/strings/export';
import { UserFacingError } from '@/shared/utils/errors';

import type { TaskOptions } from '../types';
import { MissingOriginalsError, throwIfCancelled } from '../utils/errors';
import { type ExportedPhoto, listExportedPhotos } from './exportedRecords';

export interface OriginalsOptions extends TaskOptions {
  /** Without it, the photos of all trees are included. */
  treeId?: string;
  /** The user has agreed to go on without the photos that cannot be found. */
  canSkipMissing?: boolean;
}

export interface Originals {
  photos: (ExportedPhoto & { localPath: string })[];
  missingCount: number;
}

/** Rejects unless `MIN_FREE_BYTES` would remain after writing `byteCount`. */
export async function requireFreeSpace({ platform }: Diary, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + MIN_FREE_BYTES;
  if ((await platform.fileSystem.getFreeByteCount()) < requiredByteCount) {
    throw new UserFacingError(exportStrings.lowStorage(requiredByteCount));
  }
}

/** Downloads the originals that the device lacks, and checks that a copy of them all would fit. */
export async function prepareOriginals(
  diary: Diary,
  { treeId, canSkipMissing = false, signal, onProgress }: OriginalsOptions,
): Promise<Originals> {
  const photos = await listExportedPhotos(diary, treeId);
  // The full requirement is known only after the downloads, which need some room themselves.
  if (photos.some(({ localPath }) => localPath === null)) {
    await requireFreeSpace(diary, 0);
  }
  const { isInterrupted } = await downloadMissingOriginals(diary, photos, {
    signal,
    onProgress: (doneCount, totalCount) =>
      onProgress?.({ step: 'downloading', doneCount, totalCount }),
  });
  throwIfCancelled(signal);

  const originals: Originals = { photos: [], missingCount: 0 };
  let totalByteCount = 0;
  for (const { localPath, ...photo } of await listExportedPhotos(diary, treeId)) {
    const byteCount = localPath === null ? 0 : ((await diary.files.getByteCount(localPath)) ?? 0);
    if (localPath === null || byteCount === 0) {
      originals.missingCount += 1;
    } else {
      originals.photos.push({ ...photo, localPath });
      totalByteCount += byteCount;
    }
  }
  if (originals.missingCount > 0 && !canSkipMissing) {
    const describeMissing = isInterrupted ? exportStrings.notDownloaded : exportStrings.unavailable;
    throw new MissingOriginalsError(describeMissing(originals.missingCount));
  }
  await requireFreeSpace(diary, totalByteCount);
  return originals;
}
