import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeEach, inject } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../dev/databases.ts';
import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { createDependencies, type Dependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { createAccount } from './accounts.ts';
import { buildRequestInit, type TestClient } from './client.ts';
import { generateDatabaseUrl } from './database.ts';
import { FakeClock, FakeMailer } from './fakes.ts';

export type { RequestOptions, TestClient } from './client.ts';

export interface TestUser extends TestClient {
  id: string;
  email: string;
  token: string;
}

/** Its own `request` is anonymous. */
export interface TestServer extends TestClient {
  dependencies: Dependencies;
  clock: FakeClock;
  mailer: FakeMailer;
  logLines: string[];
  createUser(displayName?: string): Promise<TestUser>;
  createClient(token: string): TestClient;
}

/**
 * Creates the real app on a new database and photo directory, which are removed after the file's
 * tests. Call it at the top level of a test file. `settings` override environment variables.
 */
export async function createTestServer(settings: Record<string, string> = {}): Promise<TestServer> {
  const config = parseConfig({
    NODE_ENV: 'test',
    DATABASE_URL: generateDatabaseUrl(),
    DATABASE_POOL_SIZE: '6',
    PHOTO_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'leafback-photos-')),
    RATE_LIMIT_MULTIPLIER: '1000',
    ...settings,
  });
  await createDatabaseIfMissing(config.DATABASE_URL, inject('templateDatabaseName'));

  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const clock = new FakeClock();
  const mailer = new FakeMailer();
  const dependencies = { ...createDependencies(config, logger), clock, mailer };
  const app = createApp(dependencies);

  beforeEach(() => clock.reset());
  afterAll(async () => {
    await dependencies.db.$client.end();
    await dropDatabase(config.DATABASE_URL);
    await rm(config.PHOTO_DIRECTORY, { recursive: true, force: true });
  });

  function createClient(token?: string): TestClient {
    return {
      async request(method, url, options) {
        const init = buildRequestInit(method, token, options);
        const bindings = {
          incoming: { socket: { remoteAddress: options?.clientAddress ?? '192.0.2.1' } },
        };
        return app.request(new URL(url, config.PUBLIC_URL), init, bindings);
      },
    };
  }

  async function createUser(displayName = 'Jo'): Promise<TestUser> {
    const account = await createAccount(dependencies, `${randomUUID()}@example.com`, displayName);
    return { ...account, ...createClient(account.token) };
  }

  return { ...createClient(), dependencies, clock, mailer, logLines, createUser, createClient };
}
