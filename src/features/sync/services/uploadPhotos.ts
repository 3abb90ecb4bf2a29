import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm';

import { ApiError, type ApiSchemas } from '@/lib/api';
import { type Photo, photos } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import type { SyncContext } from './syncContext';

const RETRY_DELAYS_MINUTES = [1, 5];
const MAX_RETRY_DELAY_MINUTES = 30;

/** Matches the API's error body. A proxy's error page says nothing about the file. */
const ERROR_CODE_PATTERN = /^\{"code":"(\w+)"/;

/** The photos whose only copy is on this device. */
export const isLocalOnlyPhoto: SQL | undefined = and(
  isNull(photos.remoteKey),
  isNotNull(photos.localPath),
);

async function updatePhoto(diary: Diary, photoId: string, patch: Partial<Photo>): Promise<void> {
  await diary.database.write((tx) => tx.update(photos).set(patch).where(eq(photos.id, photoId)));
}

function scheduleRetry(diary: Diary, photo: Photo): Promise<void> {
  const delayMinutes = RETRY_DELAYS_MINUTES[photo.uploadAttemptCount] ?? MAX_RETRY_DELAY_MINUTES;
  const retryAt = addMinutes(diary.platform.clock.getNow(), delayMinutes);
  return updatePhoto(diary, photo.id, {
    uploadState: 'failed',
    uploadAttemptCount: photo.uploadAttemptCount + 1,
    nextUploadAt: retryAt.toISOString(),
  });
}

function failPermanently(diary: Diary, photo: Photo): Promise<void> {
  return updatePhoto(diary, photo.id, { uploadState: 'failed', nextUploadAt: null });
}

async function uploadPhoto({ diary, api }: SyncContext, photo: Photo): Promise<void> {
  if (photo.localPath === null || !(await diary.files.getByteCount(photo.localPath))) {
    return failPermanently(diary, photo);
  }
  await updatePhoto(diary, photo.id, { uploadState: 'uploading' });

  const { status, body } = await diary.platform.fileTransfer
    .upload({
      url: `${api.baseUrl}/photos?photoId=${photo.id}`,
      headers: { ...api.headers, 'Content-Type': 'image/jpeg' },
      fileUri: diary.files.getUri(photo.localPath),
      signal: api.signal,
    })
    .catch(() => ({ status: null, body: '' }));

  if (status === 200) {
    const { remoteKey } = JSON.parse(body) as ApiSchemas['PhotoUpload'];
    return updatePhoto(diary, photo.id, { remoteKey, uploadState: 'done', uploadAttemptCount: 0 });
  }
  if (status === 401) {
    await updatePhoto(diary, photo.id, { uploadState: 'pending' });
    throw new ApiError(status);
  }
  const code = ERROR_CODE_PATTERN.exec(body)?.[1] as ApiSchemas['ErrorCode'] | undefined;
  if (new ApiError(status, code).isRefusal) {
    return failPermanently(diary, photo);
  }
  await scheduleRetry(diary, photo);
  if (status === null || status === 429) {
    // The other photos would fail in the same way.
    throw new ApiError(status);
  }
}

/** Uploads one photo that is ready. Returns `false` if there is none. */
export async function uploadNextPhoto(context: SyncContext): Promise<boolean> {
  const { database, platform } = context.diary;
  // Uploads run one at a time, so `uploading` here is left over from an earlier launch.
  const isReady = or(
    inArray(photos.uploadState, ['pending', 'uploading']),
    lte(photos.nextUploadAt, platform.clock.getNow().toISOString()),
  );
  const photo = await database.read
    .select()
    .from(photos)
    .where(and(isLocalOnlyPhoto, eq(photos.isOnServer, true), isReady))
    .limit(1)
    .get();
  if (photo === undefined) {
    return false;
  }
  await uploadPhoto(context, photo);
  return true;
}

/** Ends the wait of failed uploads. With `scope` `all`, permanent failures are tried again too. */
export async function retryUploads(diary: Diary, scope: 'scheduled' | 'all'): Promise<void> {
  const isInScope = scope === 'scheduled' ? isNotNull(photos.nextUploadAt) : undefined;
  await diary.database.write((tx) =>
    tx
      .update(photos)
      .set({ uploadState: 'pending' })
      .where(and(isLocalOnlyPhoto, eq(photos.uploadState, 'failed'), isInScope)),
  );
}
