// The real server on a throwaway database, as a child process of the app's sync tests. It sends
// its URL to the parent, runs the commands that the parent sends, and exits on disconnect.
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serve } from '@hono/node-server';
import { sql } from 'drizzle-orm';

import { createDatabaseIfMissing, dropDatabase, getDatabaseName } from '../dev/databases.ts';
import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createDependencies } from '../src/dependencies.ts';
import { addMember, removeMember } from '../src/modules/members/service.ts';
import { runPurge } from '../src/modules/purge/service.ts';
import { addMilliseconds, DAY_MS } from '../src/time.ts';
import { createAccount } from './accounts.ts';
import { generateDatabaseUrl } from './database.ts';
import { startReplica, type Replica } from './replica.ts';

const databaseUrl = generateDatabaseUrl();
const backupUrl = generateDatabaseUrl();
const config = parseConfig({
  NODE_ENV: 'test',
  LOG_LEVEL: 'error',
  DATABASE_URL: databaseUrl,
  PHOTO_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'leafback-photos-')),
  RATE_LIMIT_MULTIPLIER: '1000',
});
await createDatabaseIfMissing(databaseUrl);
await migrateDatabase(databaseUrl);

let dependencies = createDependencies(config);
let app = createApp(dependencies);
let replica: Replica | undefined;

/** PostgreSQL copies or drops a database only while nothing is connected to it. */
async function runDisconnected(runOperation: () => Promise<void>) {
  await dependencies.db.$client.end();
  await runOperation();
  dependencies = createDependencies(config);
  app = createApp(dependencies);
}

async function copyDatabase(sourceUrl: string, targetUrl: string) {
  await dropDatabase(targetUrl);
  await createDatabaseIfMissing(targetUrl, getDatabaseName(sourceUrl));
}

const commands: Record<string, (...parameters: string[]) => Promise<unknown>> = {
  createAccount: (email, displayName) => createAccount(dependencies, email, displayName),
  addMember: (treeId, userId) => addMember(dependencies, { treeId, userId }),
  removeMember: (treeId, userId) => removeMember(dependencies, { treeId, userId, actorId: userId }),
  purgeDeletions: () =>
    runPurge({ ...dependencies, clock: { now: () => addMilliseconds(new Date(), 31 * DAY_MS) } }),
  backUpDatabase: () => runDisconnected(() => copyDatabase(databaseUrl, backupUrl)),
  restoreDatabase: () => runDisconnected(() => copyDatabase(backupUrl, databaseUrl)),
  async startReplica() {
    replica = await startReplica(dependencies);
    return replica.url;
  },
  killReplicaDuringWrite: async () => replica?.killDuringWrite(),
  listFiles: () => readdir(config.PHOTO_DIRECTORY, { recursive: true }),
  async selectAllRows() {
    for (const table of ['trees', 'visits', 'photos']) {
      await dependencies.db.execute(sql`select * from ${sql.identifier(table)}`);
    }
  },
};

process.on('message', ([name, ...parameters]: [string, ...string[]]) => {
  commands[name]?.(...parameters).then(
    (result) => process.send?.({ result }),
    (error: unknown) => process.send?.({ error: String(error) }),
  );
});

const server = serve({ hostname: '127.0.0.1', port: 0, fetch: (...args) => app.fetch(...args) });
await once(server, 'listening');
process.send?.({ result: `http://127.0.0.1:${(server.address() as AddressInfo).port}` });

await once(process, 'disconnect');
await dependencies.db.$client.end();
await dropDatabase(databaseUrl);
await dropDatabase(backupUrl);
await rm(config.PHOTO_DIRECTORY, { recursive: true, force: true });
process.exit(0);
