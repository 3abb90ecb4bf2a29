import { saveSession } from '@/features/session/core';

import { createTestDiary, type TestDiary } from './factories';
import { createFakePlatform } from './fakes/createFakePlatform';
import type { FakeApi } from './fakes/fakeApi';

/** Returns the diary of a phone that is signed in to `api`, and whose uploads succeed. */
export async function createSignedInDiary(
  api: FakeApi,
  email = 'jo@example.com',
): Promise<TestDiary> {
  const platform = createFakePlatform({
    fileTransfer: {
      upload: async () => ({ status: 200, body: '{"remoteKey":"key"}' }),
      download: async () => ({ status: 404 }),
    },
  });
  const { token, user } = api.createSession(email, 'Jo');
  await saveSession(platform, { account: { ...user, displayName: 'Jo' }, token });
  return createTestDiary(platform, user.id);
}
