import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { createTestServer } from '../../test/testServer.ts';
import { createDatabase } from './client.ts';
import { isDatabaseUnavailable } from './errors.ts';

const server = await createTestServer({ DATABASE_POOL_SIZE: '1' });

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

it('serves a query that has waited 29 seconds for a free connection', async () => {
  const pool = server.dependencies.db.$client;
  const busyClient = await pool.connect();
  const query = pool.query('SELECT 1 AS result');

  vi.advanceTimersByTime(29_000);
  busyClient.release();

  expect((await query).rows).toEqual([{ result: 1 }]);
});

it('reports a database that is silent for 10 seconds as unavailable', async () => {
  const silentServer = createServer();
  await once(silentServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void silentServer.close());
  const url = `postgres://127.0.0.1:${(silentServer.address() as AddressInfo).port}/silent`;
  const connection = createDatabase(url, 1, server.dependencies.logger).$client.connect();
  await once(silentServer, 'connection');

  vi.advanceTimersByTime(10_000);

  await expect(connection).rejects.toSatisfy(isDatabaseUnavailable);
});
