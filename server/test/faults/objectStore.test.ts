import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { deleteQueuedObjects } from '../../src/storage/deletionQueue.ts';
import { createDirectoryStore } from '../../src/storage/directoryStore.ts';
import { buildPhoto } from '../changes.ts';
import { createTree, createVisit } from '../scenarios.ts';
import { countStoredFiles } from '../storedFiles.ts';
import { pullRecord, pushAccepted, uploadPhotoFile } from '../syncClient.ts';
import { createTestServer } from '../testServer.ts';
import { connectWithSettings } from './connectWithSettings.ts';

const UNAVAILABLE = [503, { code: 'storage_unavailable' }];

const server = await createTestServer();

const regularFilePath = path.join(server.dependencies.config.PHOTO_DIRECTORY, 'not-a-directory');
await writeFile(regularFilePath, '');

/** Fails in the way that the bucket's name says. */
const stubS3Server = createServer((request, response) => {
  if (request.url?.startsWith('/reset/')) request.socket.destroy();
  else if (request.url?.startsWith('/busy/')) response.writeHead(503).end('<Code>SlowDown</Code>');
  else response.writeHead(404).end('<Code>NoSuchBucket</Code>');
});
await once(stubS3Server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => stubS3Server.close());

function buildS3Settings(bucket: string) {
  const { port } = stubS3Server.address() as AddressInfo;
  return {
    S3_BUCKET_URL: `http://127.0.0.1:${port}/${bucket}`,
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  };
}

async function createUploadedPhoto() {
  const user = await server.createUser();
  return { user, ...(await createVisit(user, (await createTree(user)).id)) };
}

describe.each([
  ['an unusable directory', { PHOTO_DIRECTORY: regularFilePath }],
  ['an S3 server that drops connections', buildS3Settings('reset')],
  ['an S3 server that answers 503', buildS3Settings('busy')],
  ['a missing bucket', buildS3Settings('missing')],
])('with %s', (_description, settings) => {
  it('an upload answers storage_unavailable and stays pending', async () => {
    const { user, visit, file } = await createUploadedPhoto();
    const photo = buildPhoto(visit.id, file);
    await pushAccepted(user, photo);

    const response = await uploadPhotoFile(
      connectWithSettings(server, settings, user.token),
      photo.id,
      file,
    );

    expect([response.status, await response.json()]).toMatchObject(UNAVAILABLE);
    expect(await pullRecord(user, photo.id)).toMatchObject({ remoteKey: null });
  });

  it('a download answers storage_unavailable, not not_found', async () => {
    const { user, photo } = await createUploadedPhoto();
    const client = connectWithSettings(server, settings, user.token);

    const response = await client.request('GET', `/photos/${photo.id}/display`);

    expect([response.status, await response.json()]).toMatchObject(UNAVAILABLE);
  });
});

it("deletes a deleted account's files after an outage of the store", async () => {
  const { user, photo } = await createUploadedPhoto();
  await user.request('DELETE', '/me');
  const objectStore = createDirectoryStore(regularFilePath);
  await expect(deleteQueuedObjects({ ...server.dependencies, objectStore })).rejects.toThrow();

  await deleteQueuedObjects(server.dependencies);

  expect(await countStoredFiles(server, photo.id)).toBe(0);
});
