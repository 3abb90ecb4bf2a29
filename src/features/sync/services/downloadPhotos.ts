import { and, desc, eq, isNotNull, isNull, not } from 'drizzle-orm';

import { reservePhotoPaths } from '@/features/photos/core';
import { ApiError } from '@/lib/api';
import { isInList, type Photo, photos } from '@/lib/db';
import { MIN_FREE_BYTES } from '@/shared/constants/limits';
import { isDiskFullError } from '@/shared/utils/errors';

import type { SyncContext } from './syncContext';

const PATH_COLUMNS = { thumbnail: 'thumbnailPath', original: 'localPath' } as const;
const BATCH_SIZES = { thumbnail: 8, original: 2 };

export type PhotoVariant = keyof typeof PATH_COLUMNS;

/** Returns `false` if the server has no such file for this user. Rejects if it can't be reached. */
export async function downloadPhoto(
  { diary, api }: SyncContext,
  photo: Pick<Photo, 'id' | 'contentHash'>,
  variant: PhotoVariant,
): Promise<boolean> {
  const { fileTransfer, crypto } = diary.platform;
  const column = PATH_COLUMNS[variant];
  const path = reservePhotoPaths(diary, photo.id)[column];
  const { status } = await fileTransfer
    .download({
      url: `${api.baseUrl}/photos/${photo.id}/${variant}`,
      headers: api.headers,
      fileUri: diary.files.getUri(path),
      signal: api.signal,
    })
    .catch((error: unknown) => {
      throw isDiskFullError(error) ? error : new ApiError(null);
    });
  if (status === 403 || status === 404) {
    return false;
  }
  if (status !== 200) {
    throw new ApiError(status);
  }
  if (
    variant === 'original' &&
    (await crypto.computeSha256(await diary.files.readBytes(path))) !== photo.contentHash
  ) {
    await diary.files.delete(path);
    return false;
  }
  await diary.database.write((tx) =>
    tx
      .update(photos)
      .set({ [column]: path })
      .where(eq(photos.id, photo.id)),
  );
  return true;
}

/**
 * Downloads a few of the newest files that the device lacks, and adds those that the server lacks
 * to `unavailableIds`. Returns `false` if there is nothing to download.
 */
export async function downloadNextPhotos(
  context: SyncContext,
  variant: PhotoVariant,
  unavailableIds: Set<string>,
): Promise<boolean> {
  const { database, platform } = context.diary;
  const batch = await database.read
    .select({ id: photos.id, contentHash: photos.contentHash })
    .from(photos)
    .where(
      and(
        isNull(photos[PATH_COLUMNS[variant]]),
        isNotNull(photos.remoteKey),
        not(isInList(photos.id, [...unavailableIds])),
      ),
    )
    .orderBy(desc(photos.createdAt))
    .limit(BATCH_SIZES[variant]);
  // The remaining space is left for new photos.
  if (batch.length === 0 || (await platform.fileSystem.getFreeByteCount()) < MIN_FREE_BYTES) {
    return false;
  }

  const downloads = batch.map(async (photo) => {
    if (!(await downloadPhoto(context, photo, variant))) {
      unavailableIds.add(photo.id);
    }
  });
  // No download may still be running when the first failure is reported.
  await Promise.allSettled(downloads);
  await Promise.all(downloads);
  return true;
}
