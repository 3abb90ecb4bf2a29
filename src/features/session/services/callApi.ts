import { type ApiClient, ApiError, createApiClient } from '@/lib/api';
import type { Platform } from '@/lib/platform';

import { saveSession, sessionStore } from './session';

/** Runs requests with the session's token, if any. A 401 drops that token and nothing else. */
export async function callApi<Result>(
  platform: Platform,
  sendRequests: (api: ApiClient) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const { token } = sessionStore.getState();
  try {
    return await sendRequests(createApiClient({ baseUrl: platform.apiUrl, token, signal }));
  } catch (error) {
    const session = sessionStore.getState();
    if (error instanceof ApiError && error.status === 401 && session.token === token) {
      await saveSession(platform, { ...session, token: null });
    }
    throw error;
  }
}
