import { randomUUID } from 'node:crypto';

import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiSchemas } from '@/lib/api';

export const SIGN_IN_CODE = '123456';

export interface FakeRequest {
  body: unknown;
  query: Record<string, string | undefined>;
  /** `undefined` without a valid token. */
  account: ApiSchemas['Account'] | undefined;
}

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiSchemas['ErrorCode'],
  ) {
    super(code);
  }
}

function requireAccount({ account }: FakeRequest): ApiSchemas['Account'] {
  if (account === undefined) {
    throw new FakeApiError(401, 'unauthorized');
  }
  return account;
}

/**
 * Answers the app's API calls from memory, for screen tests. It accepts every push and pulls only
 * `pullQueue`; sync itself is tested against the real server. A test adds or replaces `routes`.
 */
export function installFakeApi() {
  const accounts: ApiSchemas['Account'][] = [];
  const accountsByToken = new Map<string, ApiSchemas['Account']>();
  const pushedChanges: ApiSchemas['SyncChange'][] = [];
  const pullQueue: Partial<Pick<ApiSchemas['PullResponse'], 'changes' | 'removals'>>[] = [];
  const serverTime = '2027-01-10T12:00:00.000Z';

  function createSession(email: string, displayName: string | null): ApiSchemas['Session'] {
    let user = accounts.find((account) => account.email === email);
    if (user === undefined) {
      user = { id: randomUUID(), email, displayName, avatarUrl: null, createdAt: serverTime };
      accounts.push(user);
    }
    const token = randomUUID();
    accountsByToken.set(token, user);
    return { token, user };
  }

  const routes: Record<string, (request: FakeRequest) => unknown> = {
    'post /auth/code': () => null,
    'post /auth/session'({ body }) {
      const { email, code } = body as ApiSchemas['SessionRequest'];
      if (code !== SIGN_IN_CODE) {
        throw new FakeApiError(400, 'invalid_code');
      }
      return createSession(email, null);
    },
    'delete /auth/session': () => null,
    'get /me': requireAccount,
    'patch /me': (request) => Object.assign(requireAccount(request), request.body),
    'delete /me': (request) => void accounts.splice(accounts.indexOf(requireAccount(request)), 1),
    'post /sync/push'(request): ApiSchemas['PushResponse'] {
      requireAccount(request);
      const { changes } = request.body as ApiSchemas['PushRequest'];
      pushedChanges.push(...changes);
      const results = changes.map(({ id }) => ({ id, status: 'ok' as const }));
      return { results, lastCommitId: 'commit', serverTime };
    },
    'get /sync/pull'(request): ApiSchemas['PullResponse'] {
      requireAccount(request);
      const position = { cursor: 'cursor', lastCommitId: 'commit', hasMore: false, serverTime };
      return { changes: [], removals: [], ...pullQueue.shift(), ...position };
    },
  };

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const response = { config, headers: {}, status: 200, statusText: '' };
    const handleRequest = routes[`${config.method} ${config.url}`];
    try {
      if (handleRequest === undefined) {
        throw new FakeApiError(404, 'not_found');
      }
      const data = await handleRequest({
        body,
        query: config.params ?? {},
        account: accountsByToken.get(token),
      });
      return { ...response, data: JSON.stringify(data ?? null) };
    } catch (error) {
      if (!(error instanceof FakeApiError)) {
        throw error;
      }
      const data = JSON.stringify({ code: error.code, message: error.code });
      const failure = { ...response, status: error.status, data };
      throw new AxiosError(error.code, AxiosError.ERR_BAD_REQUEST, config, null, failure);
    }
  };

  return {
    routes,
    accounts,
    pushedChanges,
    pullQueue,
    createSession,
    expireSessions: () => accountsByToken.clear(),
  };
}

export type FakeApi = ReturnType<typeof installFakeApi>;
