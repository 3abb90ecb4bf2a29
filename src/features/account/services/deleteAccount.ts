import { and, eq, isNull } from 'drizzle-orm';

import { callApi } from '@/features/session/core';
import { copyPhotoFiles, downloadMissingOriginals, syncDiaryRecords } from '@/features/sync/core';
import { cloneRecords } from '@/features/trees/core';
import { type Photo, photos, type Tree, trees, users, visits } from '@/lib/db';
import { type Diary, GUEST_USER_ID, openDiary } from '@/lib/diary';
import { syncStrings } from '@/shared/constants/strings/sync';
import { UserFacingError } from '@/shared/utils/errors';

import { copyDrafts } from './mergeGuestDiary';
import { signOut } from './signOut';

async function listLivePhotos(diary: Diary, treeId?: string): Promise<Photo[]> {
  const isLive = and(isNull(trees.deletedAt), isNull(visits.deletedAt), isNull(photos.deletedAt));
  const rows = await diary.database.read
    .select({ photo: photos })
    .from(trees)
    .innerJoin(visits, eq(visits.treeId, trees.id))
    .innerJoin(photos, eq(photos.visitId, visits.id))
    .where(and(isLive, treeId === undefined ? undefined : eq(trees.id, treeId)));
  return rows.map(({ photo }) => photo);
}

async function downloadEveryOriginal(diary: Diary): Promise<void> {
  await syncDiaryRecords(diary);
  const uploadedPhotos = (await listLivePhotos(diary)).filter((photo) => photo.remoteKey !== null);
  const { missingCount } = await downloadMissingOriginals(diary, uploadedPhotos);
  if (missingCount > 0) {
    throw new UserFacingError(syncStrings.photosNotDownloaded(missingCount));
  }
}

async function cloneTree(
  diary: Diary,
  guest: Diary,
  tree: Tree,
  treePhotos: Photo[],
): Promise<void> {
  const visitRows = await diary.database.read
    .select({ visit: visits, authorName: users.displayName })
    .from(visits)
    .leftJoin(users, eq(users.id, visits.authorId))
    .where(and(eq(visits.treeId, tree.id), isNull(visits.deletedAt)));
  await cloneRecords(guest, {
    trees: [tree],
    visits: visitRows.map(({ visit, authorName }) => ({
      ...visit,
      authorName: visit.authorId === diary.userId ? null : authorName,
    })),
    photos: treePhotos,
    storeFiles: (photo, newPhotoId) => copyPhotoFiles(diary, photo, guest, newPhotoId),
  });
}

async function cloneIntoGuestDiary(diary: Diary): Promise<void> {
  const guest = await openDiary(diary.platform, GUEST_USER_ID);
  const guestHashes = new Set((await listLivePhotos(guest)).map((photo) => photo.sourceHash));
  for (const tree of await diary.database.read
    .select()
    .from(trees)
    .where(isNull(trees.deletedAt))) {
    const treePhotos = (await listLivePhotos(diary, tree.id)).filter(
      (photo) => photo.localPath !== null,
    );
    // An earlier attempt may have cloned the tree before the server failed.
    const isCloned =
      treePhotos.length > 0 && treePhotos.every((photo) => guestHashes.has(photo.sourceHash));
    if (!isCloned) {
      await cloneTree(diary, guest, tree, treePhotos);
    }
  }
  await copyDrafts(diary, guest, false);
}

/** The copy is complete before the server deletes anything, so a failure at any step loses nothing. */
export async function deleteAccount(
  diary: Diary,
  { shouldKeepDiary }: { shouldKeepDiary: boolean },
): Promise<void> {
  if (shouldKeepDiary) {
    await downloadEveryOriginal(diary);
    await cloneIntoGuestDiary(diary);
  }
  await callApi(diary.platform, (api) => api.request('delete', '/me', {}));
  await signOut(diary, { shouldRemoveDiary: true });
}
