import { createTestTree, createTestVisit } from '@test/factories';
import { seedLargeDiary } from '@test/seedLargeDiary';
import { createDevice, interceptResponses, loseResponse } from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { ApiError } from '@/lib/api';

import { countPendingChanges } from './backupSummary';
import { syncRecords } from './syncRecords';

const HOUR_MS = 3_600_000;
/** With their photos, these fill three pushes. */
const SIZE = { treeCount: 2, visitCount: 600 };
const server = setUpRealServer();

async function createLargeDevice() {
  const device = await createDevice(server, await server.createAccount());
  await seedLargeDiary(device.diary, SIZE);
  return device;
}

async function pullToNewDevice({ account }) {
  const device = await createDevice(server, account);
  await syncRecords(device);
  return device;
}

it('leaves new records as another device pulls them', async () => {
  const device = await createDevice(server, await server.createAccount());
  await createTestVisit(device.diary, await createTestTree(device.diary), { note: 'Buds' });

  await syncRecords(device);

  const newDevice = await pullToNewDevice(device);
  expect(await device.readTrees()).toEqual(await newDevice.readTrees());
  expect(await device.readVisits()).toEqual(await newDevice.readVisits());
});

it('sends each row of several batches once', async () => {
  const device = await createLargeDevice();
  const request = jest.spyOn(device.api, 'request');

  await syncRecords(device);

  const changes = request.mock.calls.flatMap(([, , options]) => options.body?.changes ?? []);
  expect(changes).toHaveLength(1_202);
});

it('sends an edit of a row that was already read into the next batch', async () => {
  const device = await createLargeDevice();
  const api = interceptResponses(device.api, async (index) => {
    for (const { id } of index === 0 ? await device.readVisits() : []) {
      await device.update('visit', id, { note: 'Edited' });
    }
  });

  await syncRecords({ diary: device.diary, api });

  const visits = await (await pullToNewDevice(device)).readVisits();
  expect(visits.filter(({ note }) => note === 'Edited')).toHaveLength(600);
}, 30_000);

it('holds back the next batch while its parent is refused for clock skew', async () => {
  const device = await createDevice(server, await server.createAccount());
  device.platform.clock.advance(48 * HOUR_MS);
  const treeId = await createTestTree(device.diary);
  device.platform.clock.advance(-48 * HOUR_MS);
  await seedLargeDiary(device.diary, SIZE);
  await device.diary.database.write((tx) =>
    tx.connection.query('update visits set treeId = ?', [treeId]),
  );

  await syncRecords(device);

  expect(await (await pullToNewDevice(device)).readVisits()).toHaveLength(600);
});

it('completes an upload that lost the response to its second batch', async () => {
  const device = await createLargeDevice();
  const api = loseResponse(device.api, 1);
  await expect(syncRecords({ diary: device.diary, api })).rejects.toThrow(ApiError);

  await syncRecords(device);

  expect(await countPendingChanges(device.diary)).toBe(0);
  expect(await (await pullToNewDevice(device)).readPhotos()).toHaveLength(600);
});
