import { renameSync } from 'node:fs';

import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createDevice, createSharedTree, uploadAllPhotos } from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { ApiError } from '@/lib/api';
import { photos } from '@/lib/db';

import { syncRecords } from './syncRecords';
import { retryUploads } from './uploadPhotos';

const MINUTE_MS = 60_000;
const UNAVAILABLE = { status: 503, body: '' };
const server = setUpRealServer();

async function createPushedPhotos(photoCount) {
  const device = await createDevice(server, await server.createAccount());
  const treeId = await createTestTree(device.diary);
  const photoIds = [];
  while (photoIds.length < photoCount) {
    photoIds.push((await createTestVisit(device.diary, treeId)).photoId);
  }
  await syncRecords(device);
  return { device, photoIds, upload: jest.spyOn(device.platform.fileTransfer, 'upload') };
}

it('waits 1, 5 and then 30 minutes between attempts', async () => {
  const { device, photoIds, upload } = await createPushedPhotos(1);
  upload.mockResolvedValue(UNAVAILABLE);
  const { clock } = device.platform;

  const delaysInMinutes = [];
  while (delaysInMinutes.length < 4) {
    await uploadAllPhotos(device);
    const { nextUploadAt } = await device.readPhoto(photoIds[0]);
    delaysInMinutes.push((Date.parse(nextUploadAt) - clock.getNow().getTime()) / MINUTE_MS);
    clock.setNow(nextUploadAt);
  }

  expect(delaysInMinutes).toEqual([1, 5, 30, 30]);
});

it('finishes every upload but that of an empty file', async () => {
  const { device, photoIds, upload } = await createPushedPhotos(5);
  await device.diary.files.writeBytes(`photos/${photoIds[4]}.jpg`, new Uint8Array());

  for (let failureCount = 0; failureCount < 4; failureCount += 1) {
    upload.mockResolvedValueOnce(UNAVAILABLE);
    await uploadAllPhotos(device);
    device.platform.clock.advance(30 * MINUTE_MS);
  }
  await uploadAllPhotos(device);

  const unfinished = (await device.readPhotos()).filter((photo) => photo.uploadState !== 'done');
  expect(unfinished).toMatchObject([
    { id: photoIds[4], uploadState: 'failed', nextUploadAt: null },
  ]);
});

it('retries a failed upload at once after a reconnect', async () => {
  const { device, upload } = await createPushedPhotos(1);
  upload.mockRejectedValueOnce(new Error('Network request failed'));
  await expect(uploadAllPhotos(device)).rejects.toThrow(ApiError);

  await retryUploads(device.diary, 'scheduled');
  await uploadAllPhotos(device);

  expect(await device.readPhotos()).toMatchObject([{ uploadState: 'done' }]);
});

it('stores one copy when the app was killed after the server had the file', async () => {
  const { device } = await createPushedPhotos(1);
  await uploadAllPhotos(device);
  const storedFiles = await server.listFiles();
  await device.diary.database.write((tx) =>
    tx.update(photos).set({ uploadState: 'uploading', remoteKey: null }),
  );

  await uploadAllPhotos(device);

  expect(await device.readPhotos()).toMatchObject([{ uploadState: 'done' }]);
  expect(await server.listFiles()).toEqual(storedFiles);
});

it('uploads after the system has moved the document directory and cleared the cache', async () => {
  const { device } = await createPushedPhotos(1);
  await device.diary.database.close();
  await device.platform.fileSystem.cacheStore.delete('');
  const movedDirectory = `${device.platform.directory}-moved`;
  renameSync(device.platform.directory, movedDirectory);
  const diary = await createTestDiary(createFakePlatform({}, movedDirectory), device.account.id);

  await uploadAllPhotos({ diary, api: device.api });

  expect(await diary.database.read.select().from(photos)).toMatchObject([{ uploadState: 'done' }]);
});

it("retries after a proxy's 404, which says nothing about the file", async () => {
  const { device, upload } = await createPushedPhotos(1);
  upload.mockResolvedValueOnce({ status: 404, body: '<h1>No such app</h1>' });
  await uploadAllPhotos(device);
  device.platform.clock.advance(MINUTE_MS);

  await uploadAllPhotos(device);

  expect(await device.readPhotos()).toMatchObject([{ uploadState: 'done' }]);
});

it('does not retry a file that the API refused', async () => {
  const { device, photoIds } = await createPushedPhotos(1);
  await device.diary.files.writeBytes(`photos/${photoIds[0]}.jpg`, Uint8Array.of(1));

  await uploadAllPhotos(device);

  expect(await device.readPhotos()).toMatchObject([{ uploadState: 'failed', nextUploadAt: null }]);
});

it('uploads a photo that was refused while its tree was briefly deleted', async () => {
  const { owner, keeper, treeId } = await createSharedTree(server);
  await createTestVisit(keeper.diary, treeId);
  await syncRecords(keeper);
  await owner.update('tree', treeId, { deletedAt: '2026-12-01T00:00:00.000Z' });
  await owner.sync();
  await uploadAllPhotos(keeper);
  await owner.update('tree', treeId, { deletedAt: null });
  await owner.sync();

  await keeper.sync();

  expect(await keeper.readPhotos()).toMatchObject([{ uploadState: 'done' }]);
});
