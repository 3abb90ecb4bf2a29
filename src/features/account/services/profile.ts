import { readRenderedJpeg } from '@/features/photos/core';
import { type Account, callApi, saveSession, sessionStore } from '@/features/session/core';
import { syncDiary } from '@/features/sync/core';
import type { ApiClient, ApiSchemas } from '@/lib/api';
import type { Diary } from '@/lib/diary';

import { toAccount } from './signIn';

/** Rendering also removes the photo's location. */
const AVATAR_OPTIONS = { aspectRatio: 1, maxSidePx: 512, quality: 0.9 };

async function storeAccount(
  diary: Diary,
  sendRequest: (api: ApiClient) => Promise<ApiSchemas['Account']>,
): Promise<Account> {
  const account = toAccount(await callApi(diary.platform, sendRequest));
  const session = sessionStore.getState();
  if (session.account?.id === account.id) {
    await saveSession(diary.platform, { ...session, account });
    // The timeline's names and avatars come from the pulled `users` table.
    void syncDiary(diary);
  }
  return account;
}

/** Picks up a name or an avatar that was changed on another device. */
export function refreshAccount(diary: Diary): Promise<Account> {
  return storeAccount(diary, (api) => api.request('get', '/me', {}));
}

export function renameAccount(diary: Diary, displayName: string): Promise<Account> {
  return storeAccount(diary, (api) => api.request('patch', '/me', { body: { displayName } }));
}

export function removeAvatar(diary: Diary): Promise<Account> {
  return storeAccount(diary, (api) => api.request('delete', '/me/avatar', {}));
}

/** Does nothing if the user closes the picker. */
export async function pickAvatar(diary: Diary): Promise<void> {
  const [photo] = await diary.platform.photoLibrary.pickPhotos(1);
  if (photo === undefined) {
    return;
  }
  const jpeg = await readRenderedJpeg(diary.platform, photo.uri, AVATAR_OPTIONS).finally(() =>
    diary.platform.fileSystem.deleteTemporaryFile(photo.uri),
  );
  const body = jpeg.slice().buffer;
  await storeAccount(diary, async (api) => {
    const request = { method: 'put', url: '/me/avatar', body, contentType: 'image/jpeg' } as const;
    return (await api.send(request)) as ApiSchemas['Account'];
  });
}
