import { callApi } from '@/features/session/core';
import { downloadMissingOriginals, syncDiaryRecords } from '@/features/sync/core';
import type { Diary } from '@/lib/diary';
import { syncStrings } from '@/shared/constants/strings/sync';
import { UserFacingError } from '@/shared/utils/errors';

import { cloneIntoGuestDiary, listLivePhotos } from './cloneIntoGuestDiary';
import { signOut } from './signOut';

async function downloadEveryOriginal(diary: Diary): Promise<void> {
  await syncDiaryRecords(diary);
  const uploadedPhotos = (await listLivePhotos(diary)).filter((photo) => photo.remoteKey !== null);
  const { missingCount } = await downloadMissingOriginals(diary, uploadedPhotos);
  if (missingCount > 0) {
    throw new UserFacingError(syncStrings.photosNotDownloaded(missingCount));
  }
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
