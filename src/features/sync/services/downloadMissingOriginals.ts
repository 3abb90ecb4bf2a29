import { ApiError } from '@/lib/api';
import { type Photo, selectRows } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { downloadPhoto } from './downloadPhotos';
import { runSyncStep } from './runSyncStep';
import type { SyncContext } from './syncContext';

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (doneCount: number, totalCount: number) => void;
}

export interface DownloadResult {
  missingCount: number;
  /** The download stopped early, so the server may well have the missing files. */
  isInterrupted: boolean;
}

async function downloadIfMissing(context: SyncContext, photoId: string): Promise<boolean> {
  // The background download may have been first.
  const [photo] = await selectRows(context.diary.database.read, 'photo', [photoId]);
  if (photo === undefined) {
    return false;
  }
  return photo.localPath !== null || downloadPhoto(context, photo, 'original');
}

/** Downloads the full photos that the device lacks, on any connection. Read the rows again after it. */
export async function downloadMissingOriginals(
  diary: Diary,
  photos: Pick<Photo, 'id' | 'localPath'>[],
  { signal, onProgress }: DownloadOptions = {},
): Promise<DownloadResult> {
  const missingPhotos = photos.filter((photo) => photo.localPath === null);
  let missingCount = missingPhotos.length;
  for (const [index, { id }] of missingPhotos.entries()) {
    if (signal?.aborted) {
      return { missingCount, isInterrupted: true };
    }
    try {
      const isDownloaded = await runSyncStep(diary, (context) => downloadIfMissing(context, id));
      missingCount -= isDownloaded ? 1 : 0;
    } catch (error) {
      if (error instanceof ApiError) {
        return { missingCount, isInterrupted: true };
      }
      throw error;
    }
    onProgress?.(index + 1, missingPhotos.length);
  }
  return { missingCount, isInterrupted: false };
}
