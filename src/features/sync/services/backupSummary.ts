import { and, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { countRows, drafts, ENTITY_TABLES, photos, queuedRequests, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { readSyncState } from './syncState';
import { isLocalOnlyPhoto } from './uploadPhotos';

export interface BackupSummary {
  /** `null` until the first complete pull. */
  lastPulledAt: string | null;
  /** Trees, visits, photo edits and queued requests that the server has not acknowledged. */
  pendingChangeCount: number;
  photoCount: number;
  /** Photos whose only copy is on this device. It includes `unsendablePhotoCount`. */
  localOnlyPhotoCount: number;
  unsendablePhotoCount: number;
  /** Other photos that a new device would not get: in a draft, or uploaded to a detached tree. */
  unsavedPhotoCount: number;
  missingThumbnailCount: number;
  missingOriginalCount: number;
}

export async function countPendingChanges(diary: Diary): Promise<number> {
  let pendingCount = await countRows(diary.database.read, queuedRequests);
  for (const table of Object.values(ENTITY_TABLES)) {
    pendingCount += await countRows(diary.database.read, table, isNotNull(table.pendingGroups));
  }
  return pendingCount;
}

async function countUnsavedPhotos(diary: Diary): Promise<number> {
  const { read } = diary.database;
  const draftRows = await read.select({ photos: drafts.photos }).from(drafts);
  const detachedTreeIds = read
    .select({ id: trees.id })
    .from(trees)
    .where(eq(trees.isDetached, true));
  const visitIds = read
    .select({ id: visits.id })
    .from(visits)
    .where(inArray(visits.treeId, detachedTreeIds));
  const isDetachedUpload = and(inArray(photos.visitId, visitIds), isNotNull(photos.remoteKey));
  const detachedCount = await countRows(read, photos, isDetachedUpload);
  return detachedCount + draftRows.flatMap((draft) => draft.photos).length;
}

export async function getBackupSummary(diary: Diary): Promise<BackupSummary> {
  const countPhotos = (...conditions: (SQL | undefined)[]): Promise<number> =>
    countRows(diary.database.read, photos, and(...conditions));
  const hasFailedPermanently = and(eq(photos.uploadState, 'failed'), isNull(photos.nextUploadAt));
  const isUploaded = isNotNull(photos.remoteKey);
  return {
    lastPulledAt: (await readSyncState(diary.database.read)).lastPulledAt,
    pendingChangeCount: await countPendingChanges(diary),
    photoCount: await countPhotos(),
    localOnlyPhotoCount: await countPhotos(isLocalOnlyPhoto),
    unsendablePhotoCount: await countPhotos(isLocalOnlyPhoto, hasFailedPermanently),
    unsavedPhotoCount: await countUnsavedPhotos(diary),
    missingThumbnailCount: await countPhotos(isUploaded, isNull(photos.thumbnailPath)),
    missingOriginalCount: await countPhotos(isUploaded, isNull(photos.localPath)),
  };
}
