import { createTestTree, createTestVisit } from '@test/factories';
import { createDevice, uploadAllPhotos } from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { ApiError, createApiClient } from '@/lib/api';

import { syncRecords } from './syncRecords';
import { retryUploads } from './uploadPhotos';

const server = setUpRealServer();

// Each test starts a second server process.
jest.setTimeout(120_000);

async function createUnsyncedDevice() {
  const device = await createDevice(server, await server.createAccount());
  await createTestVisit(device.diary, await createTestTree(device.diary), { note: 'First leaves' });
  return device;
}

/** Runs `runStep` against a replica that is killed in the middle of its write transaction. */
async function runOnCrashingReplica({ diary, account }, runStep) {
  const api = createApiClient({ baseUrl: await server.startReplica(), token: account.token });
  await Promise.all([
    expect(runStep({ diary, api })).rejects.toThrow(ApiError),
    server.killReplicaDuringWrite(),
  ]);
}

async function expectCompleteBackup(device) {
  const newPhone = await createDevice(server, device.account);
  await newPhone.sync();
  const [{ localPath }] = await device.readPhotos();
  expect(await newPhone.readVisits()).toMatchObject([{ note: 'First leaves' }]);
  expect(await newPhone.diary.files.readBytes(localPath)).toEqual(
    await device.diary.files.readBytes(localPath),
  );
}

it('loses nothing when the server is killed during a push', async () => {
  const device = await createUnsyncedDevice();
  await runOnCrashingReplica(device, syncRecords);

  await device.sync();

  await expectCompleteBackup(device);
});

it('loses nothing when the server is killed during an upload', async () => {
  const device = await createUnsyncedDevice();
  await syncRecords(device);
  await runOnCrashingReplica(device, uploadAllPhotos);

  await retryUploads(device.diary, 'scheduled');
  await device.sync();

  await expectCompleteBackup(device);
});
