import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.ts';
import { buildPhoto, buildTree } from '../changes.ts';
import { createHttpClient } from '../client.ts';
import { generateDatabaseUrl } from '../database.ts';
import { interruptWrite } from '../locks.ts';
import { createTree, createVisit } from '../scenarios.ts';
import { startServerProcess } from '../serverProcess.ts';
import { countStoredFiles } from '../storedFiles.ts';
import { pullRecord, pushAccepted, pushChange, uploadPhotoFile } from '../syncClient.ts';
import { createTestServer } from '../testServer.ts';

const server = await createTestServer();
const { db, config } = server.dependencies;

/** Starts a process that shares the database and the photo directory of `server`. */
async function startProcess() {
  const user = await server.createUser();
  const { DATABASE_URL, PHOTO_DIRECTORY } = config;
  const serverProcess = await startServerProcess({ DATABASE_URL, PHOTO_DIRECTORY });
  const kill = async () => {
    serverProcess.child.kill('SIGKILL');
    await serverProcess.exitCode;
  };
  onTestFinished(kill);
  return {
    ...serverProcess,
    user,
    kill,
    client: createHttpClient([serverProcess.url], user.token),
  };
}

describe('start-up', () => {
  it('refuses production without its settings', async () => {
    await expect(startServerProcess({ NODE_ENV: 'production' })).rejects.toThrow(
      /code 1: Invalid configuration:.*AUTH_SECRET: required/s,
    );
  });

  it('refuses a database that has not been migrated', async () => {
    const databaseUrl = generateDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    await expect(startServerProcess({ DATABASE_URL: databaseUrl })).rejects.toThrow(
      'run `npm run db:migrate`',
    );
  });
});

describe('SIGTERM', () => {
  it('lets a push in flight finish, then exits with code 0', async () => {
    const { user, client, child, exitCode, waitForLog } = await startProcess();
    const terminate = () => Promise.all([waitForLog('shutting down'), child.kill('SIGTERM')]);

    const outcome = await interruptWrite(
      db,
      user.id,
      () => pushChange(client, buildTree()),
      terminate,
    );

    expect([outcome, await exitCode]).toEqual([{ status: 'fulfilled', value: 'ok' }, 0]);
  });
});

describe('SIGKILL', () => {
  it('keeps an acknowledged push, and nothing of the push in flight', async () => {
    const { user, client, kill } = await startProcess();
    const [acknowledgedTree, interruptedTree] = [buildTree(), buildTree()];
    await pushAccepted(client, acknowledgedTree);

    await interruptWrite(db, user.id, () => pushChange(client, interruptedTree), kill);

    expect(await pullRecord(user, acknowledgedTree.id)).toMatchObject({ id: acknowledgedTree.id });
    expect(await pullRecord(user, interruptedTree.id)).toBeUndefined();
  });

  it('after the files of an upload are stored leaves one copy once it is retried', async () => {
    const { user, client, kill } = await startProcess();
    const { visit, file } = await createVisit(user, (await createTree(user)).id);
    const photo = buildPhoto(visit.id, file);
    await pushAccepted(user, photo);
    await interruptWrite(db, user.id, () => uploadPhotoFile(client, photo.id, file), kill);

    const retry = await uploadPhotoFile(user, photo.id, file);

    expect([retry.status, await countStoredFiles(server, photo.id)]).toEqual([200, 4]);
  });
});

it("counts an upload that the client abandons as the client's error", async () => {
  const { url, user, waitForLog } = await startProcess();
  const logEntry = waitForLog('request');
  const upload = request(`${url}/me/avatar`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${user.token}`, 'Content-Length': 40_000_000 },
  });

  // More than the socket buffers hold, so the server is reading when the write completes.
  upload.write(Buffer.alloc(20_000_000), () => upload.destroy());

  await expect(once(upload, 'response')).rejects.toThrow('socket hang up');
  expect(await logEntry).toMatchObject({ route: '/me/avatar', status: 400 });
});
