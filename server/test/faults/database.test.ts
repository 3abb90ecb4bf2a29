import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { buildTree } from '../changes.ts';
import { interruptWrite } from '../locks.ts';
import { pullRecord, pushChange } from '../syncClient.ts';
import { createTestServer } from '../testServer.ts';
import { connectWithSettings } from './connectWithSettings.ts';
import { startTcpProxy } from './tcpProxy.ts';

const UNAVAILABLE = {
  code: 'service_unavailable',
  message: 'The database is unavailable. Retry later.',
};

const server = await createTestServer();
const { db, config } = server.dependencies;

/** With a pool of one, a leaked or broken connection fails every later request. */
async function connectThroughProxy() {
  const user = await server.createUser();
  const proxy = await startTcpProxy(config.DATABASE_URL, 5432);
  const client = connectWithSettings(
    server,
    { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: 1 },
    user.token,
  );
  const tree = buildTree();
  const pushTree = () => client.request('POST', '/sync/push', { json: { changes: [tree] } });
  return { user, proxy, client, tree, pushTree };
}

it.each(['/health', '/sync/pull'])(
  'answers %s with 503 while the database is down',
  async (url) => {
    const { proxy, client } = await connectThroughProxy();
    await client.request('GET', url);

    proxy.cut();

    const response = await client.request('GET', url);
    expect([response.status, await response.json()]).toEqual([503, UNAVAILABLE]);
  },
);

it('stores nothing of a push whose connection is cut before the commit', async () => {
  const { user, proxy, tree, pushTree } = await connectThroughProxy();

  const outcome = await interruptWrite(db, user.id, pushTree, proxy.cut);

  expect(outcome).toMatchObject({ value: { status: 503 } });
  expect(await pullRecord(user, tree.id)).toBeUndefined();
});

it('accepts the same push once the database is back', async () => {
  const { user, proxy, client, tree, pushTree } = await connectThroughProxy();
  await interruptWrite(db, user.id, pushTree, proxy.cut);

  proxy.resume();

  expect(await pushChange(client, tree)).toBe('ok');
});

it('answers 503 and recovers when PostgreSQL ends the connection, as at a restart', async () => {
  const { user, client, tree, pushTree } = await connectThroughProxy();
  const terminateBlockedConnection = () =>
    db.execute(sql`
      SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'
    `);

  const outcome = await interruptWrite(db, user.id, pushTree, terminateBlockedConnection);

  expect(outcome).toMatchObject({ value: { status: 503 } });
  expect(await pushChange(client, tree)).toBe('ok');
});
