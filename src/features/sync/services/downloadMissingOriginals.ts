import { ApiError } from '@/lib/api';
import { type Photo, selectRows } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { hasOriginalFile } from './copyPhotoFiles';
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
  return (await hasOriginalFile(context.diary, photo)) || downloadPhoto(context, photo, 'original');
}

/** Includes an uploaded photo whose file has disappeared from the device. */
async function listMissingIds(
  diary: Diary,
  photos: Pick<Photo, 'id' | 'localPath'>[],
): Promise<string[]> {
  const ids: string[] = [];
  for (const photo of photos) {
    if (photo.localPath === null) {
      ids.push(photo.id);
    } else if (!(await hasOriginalFile(diary, photo))) {
      const rows = await selectRows(diary.database.read, 'photo', [photo.id]);
      ids.push(...rows.filter(({ remoteKey }) => remoteKey !== null).map(({ id }) => id));
    }
  }
  return ids;
}

/** Downloads the full photos that the device lacks, on any connection. Read the rows again after it. */
export async function downloadMissingOriginals(
  diary: Diary,
  photos: Pick<Photo, 'id' | 'localPath'>[],
  { signal, onProgress }: DownloadOptions = {},
): Promise<DownloadResult> {
  const missingIds = await listMissingIds(diary, photos);
  let missingCount = missingIds.length;
  for (const [index, id] of missingIds.entries()) {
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
    onProgress?.(index + 1, missingIds.length);
  }
  return { missingCount, isInterrupted: false };
}
