import { setImmediate } from 'node:timers/promises';

import { eq } from 'drizzle-orm';

import { sessionStore } from '@/features/session/core';
import { downloadNextPhotos } from '@/features/sync/services/downloadPhotos';
import type { SyncContext } from '@/features/sync/services/syncContext';
import { syncRecords } from '@/features/sync/services/syncRecords';
import { uploadNextPhoto } from '@/features/sync/services/uploadPhotos';
import { type ApiClient, ApiError, createApiClient } from '@/lib/api';
import { type Entity, photos, type RecordPatch, trees, visits } from '@/lib/db';
import { writeRecords } from '@/lib/diary';
import type { SqlConnection, SqlDriver } from '@/lib/platform';

import { createTestDiary, createTestTree, createTestVisit } from '../factories';
import { createFakePlatform } from '../fakes/createFakePlatform';
import type { RealServer, ServerAccount } from './realServer';

export async function uploadAllPhotos(context: SyncContext): Promise<void> {
  while (await uploadNextPhoto(context));
}

/** On the phone SQLite has its own thread, so network I/O proceeds between statements. */
function yieldBeforeQueries(driver: SqlDriver): SqlDriver {
  async function open(name: string): Promise<SqlConnection> {
    const connection = await driver.open(name);
    return {
      ...connection,
      query: (sql, parameters) => setImmediate().then(() => connection.query(sql, parameters)),
    };
  }
  return { ...driver, open };
}

/** A phone that is signed in to `server`. Its clock starts at the real time, like the server's. */
export async function createDevice(server: RealServer, account: ServerAccount) {
  const platform = createFakePlatform({ apiUrl: server.url });
  platform.sqlDriver = yieldBeforeQueries(platform.sqlDriver);
  platform.clock.setNow(new Date());
  const diary = await createTestDiary(platform, account.id);
  const api = createApiClient({ baseUrl: server.url, token: account.token });
  const context = { diary, api };
  const { read } = diary.database;

  return {
    ...context,
    account,
    platform,
    /** Makes this device the one that the process-wide session belongs to. */
    activateSession(token = account.token) {
      sessionStore.setState({ account: { ...account, displayName: 'Jo', avatarUrl: null }, token });
    },
    async sync() {
      await syncRecords(context);
      await uploadAllPhotos(context);
      const unavailableIds = new Set<string>();
      while (await downloadNextPhotos(context, 'original', unavailableIds));
    },
    update: <E extends Entity>(entity: E, id: string, patch: RecordPatch<E>) =>
      writeRecords(diary, (writer) => writer.update(entity, id, patch)),
    readTrees: () => read.select().from(trees).orderBy(trees.id),
    readVisits: () => read.select().from(visits).orderBy(visits.id),
    readPhotos: () => read.select().from(photos).orderBy(photos.id),
    readPhoto: (id: string) => read.select().from(photos).where(eq(photos.id, id)).get(),
  };
}

/** Two phones of one account, which both hold one tree with one uploaded visit. */
export async function createSyncedPair(server: RealServer) {
  const account = await server.createAccount();
  const first = await createDevice(server, account);
  const second = await createDevice(server, account);
  const treeId = await createTestTree(first.diary);
  const visit = await createTestVisit(first.diary, treeId, { note: 'First leaves' });
  await first.sync();
  await second.sync();
  return { first, second, treeId, ...visit };
}

/** An owner and a keeper, whose phones both hold one tree without visits. */
export async function createSharedTree(server: RealServer) {
  const owner = await createDevice(server, await server.createAccount('Olive'));
  const keeper = await createDevice(server, await server.createAccount('Kit'));
  const treeId = await createTestTree(owner.diary);
  await owner.sync();
  await server.addMember(treeId, keeper.account.id);
  await keeper.sync();
  return { owner, keeper, treeId };
}

/** Runs `onResponse` after the server has handled each request, and before the caller sees it. */
export function interceptResponses(
  api: ApiClient,
  onResponse: (requestIndex: number) => unknown,
): ApiClient {
  let requestCount = 0;
  async function request(...parameters: Parameters<ApiClient['request']>) {
    const response = await api.request(...parameters);
    await onResponse(requestCount++);
    return response;
  }
  return { ...api, request: request as ApiClient['request'] };
}

/** The server handles request number `lostIndex`, but its response never arrives. */
export function loseResponse(api: ApiClient, lostIndex: number): ApiClient {
  return interceptResponses(api, (requestIndex) => {
    if (requestIndex === lostIndex) {
      throw new ApiError(null);
    }
  });
}

export async function readNotes(device: Awaited<ReturnType<typeof createDevice>>) {
  return (await device.readVisits()).map(({ note }) => note).sort();
}
