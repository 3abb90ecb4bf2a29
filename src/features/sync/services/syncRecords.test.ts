import { createTestTree, createTestVisit } from '@test/factories';
import { seedLargeDiary } from '@test/seedLargeDiary';
import {
  createDevice,
  createSharedTree,
  createSyncedPair,
  interceptResponses,
  loseResponse,
} from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { ApiError } from '@/lib/api';

import { countPendingChanges } from './backupSummary';
import { listRejectedEdits } from './rejectedEdits';
import { syncRecords } from './syncRecords';

const HOUR_MS = 3_600_000;
const server = setUpRealServer();

it('brings a visit and its photo to a second device', async () => {
  const { first, second, photoId } = await createSyncedPair(server);

  const photo = await second.readPhoto(photoId);

  expect(await second.readVisits()).toMatchObject([{ note: 'First leaves' }]);
  expect(await second.diary.files.readBytes(photo.localPath)).toEqual(
    await first.diary.files.readBytes(photo.localPath),
  );
});

it('keeps concurrent edits of different field groups', async () => {
  const { first, second, treeId } = await createSyncedPair(server);
  await first.update('tree', treeId, { name: 'Renamed' });
  await second.update('tree', treeId, { reminderDays: 30 });

  await first.sync();
  await second.sync();

  expect(await second.readTrees()).toMatchObject([{ name: 'Renamed', reminderDays: 30 }]);
});

it('lets the later edit of a field group win, whichever is pushed first', async () => {
  const { first, second, treeId } = await createSyncedPair(server);
  await first.update('tree', treeId, { name: 'Earlier' });
  second.platform.clock.advance(60_000);
  await second.update('tree', treeId, { name: 'Later' });

  await second.sync();
  await first.sync();

  expect(await first.readTrees()).toMatchObject([{ name: 'Later' }]);
});

it('pushes an edit that was made while a push was in flight', async () => {
  const { first, second, treeId } = await createSyncedPair(server);
  await first.update('tree', treeId, { name: 'Sent' });
  const api = interceptResponses(
    first.api,
    (index) => index === 0 && first.update('tree', treeId, { name: 'Edited in flight' }),
  );

  await syncRecords({ diary: first.diary, api });

  await second.sync();
  expect(await second.readTrees()).toMatchObject([{ name: 'Edited in flight' }]);
});

it('backs up records that were written with a clock far ahead', async () => {
  const device = await createDevice(server, await server.createAccount());
  device.platform.clock.advance(48 * HOUR_MS);
  const treeId = await createTestTree(device.diary);
  device.platform.clock.advance(-48 * HOUR_MS);
  await createTestVisit(device.diary, treeId);

  await device.sync();

  expect(await device.readVisits()).toMatchObject([{ treeId, isOnServer: true }]);
});

it('keeps a change pending when the response is lost', async () => {
  const { first, treeId } = await createSyncedPair(server);
  await first.update('tree', treeId, { name: 'Renamed' });

  const sync = syncRecords({ diary: first.diary, api: loseResponse(first.api, 0) });

  await expect(sync).rejects.toThrow(ApiError);
  expect(await countPendingChanges(first.diary)).toBe(1);
});

it('completes a first pull that was interrupted', async () => {
  const account = await server.createAccount();
  const oldPhone = await createDevice(server, account);
  await seedLargeDiary(oldPhone.diary, { treeCount: 3, visitCount: 1_200 });
  await syncRecords(oldPhone);
  const newPhone = await createDevice(server, account);
  const api = loseResponse(newPhone.api, 1);
  await expect(syncRecords({ diary: newPhone.diary, api })).rejects.toThrow(ApiError);

  await syncRecords(newPhone);

  expect(await newPhone.readVisits()).toHaveLength(1_200);
  expect(await newPhone.readPhotos()).toHaveLength(1_200);
  await syncRecords(oldPhone);
  expect((await oldPhone.readVisits()).filter(({ deletedAt }) => !deletedAt)).toHaveLength(1_200);
});

it("undoes a keeper's rename and keeps its text for the keeper", async () => {
  const { keeper, treeId } = await createSharedTree(server);
  await keeper.update('tree', treeId, { name: 'My oak' });

  await keeper.sync();

  expect(await keeper.readTrees()).toMatchObject([{ name: 'Old oak' }]);
  expect(await listRejectedEdits(keeper.diary)).toMatchObject([{ text: 'My oak' }]);
});
