import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import { isInList, type Photo, photos, type Transaction, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { PENDING_PHOTO } from './pendingMarkers';

/** The server refused the restore, or has not received it yet. */
function wasRestored({ isOnServer, remoteKey, pendingGroups }: Photo): boolean {
  return (!isOnServer && remoteKey === null) || (pendingGroups ?? []).includes('deletion');
}

/**
 * Gives a new id to each of `purgedPhotoIds` that the user has restored in a visit that the server
 * still holds, so that it is backed up again. The server refuses a purged id for good.
 */
export async function recreateRestoredPhotos(
  tx: Transaction,
  { userId, platform }: Diary,
  purgedPhotoIds: string[],
): Promise<void> {
  const syncedVisitIds = tx
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.authorId, userId), eq(visits.isOnServer, true)));
  const candidates = await tx
    .select()
    .from(photos)
    .where(
      and(
        isInList(photos.id, purgedPhotoIds),
        isNull(photos.deletedAt),
        isNotNull(photos.localPath),
        inArray(photos.visitId, syncedVisitIds),
      ),
    );
  for (const { id } of candidates.filter(wasRestored)) {
    await tx
      .update(photos)
      .set({ ...PENDING_PHOTO, id: platform.crypto.createUuid(), remoteKey: null })
      .where(eq(photos.id, id));
  }
}
