import { createTestTree, createTestVisit } from '@test/factories';
import { createDevice, createSyncedPair } from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { sessionStore } from '@/features/session/core';
import { preferencesStore } from '@/lib/preferences';

import { getBackupSummary } from './backupSummary';
import { downloadMissingOriginals } from './downloadMissingOriginals';
import { syncDiary, syncStatusStore } from './syncDiary';
import { syncRecords } from './syncRecords';

const server = setUpRealServer();

afterEach(() => preferencesStore.setState({ isBackupWifiOnly: false }));

async function createUnsyncedDevice() {
  const device = await createDevice(server, await server.createAccount());
  await createTestVisit(device.diary, await createTestTree(device.diary));
  device.activateSession();
  return device;
}

it('backs up rows and files', async () => {
  const { diary } = await createUnsyncedDevice();

  await syncDiary(diary);

  expect(await getBackupSummary(diary)).toMatchObject({
    pendingChangeCount: 0,
    localOnlyPhotoCount: 0,
  });
});

it('uploads each photo once when syncs overlap', async () => {
  const { diary, platform } = await createUnsyncedDevice();
  const upload = jest.spyOn(platform.fileTransfer, 'upload');

  await Promise.all([syncDiary(diary), syncDiary(diary), syncDiary(diary)]);

  expect(upload).toHaveBeenCalledTimes(1);
});

it('holds photos back on a cellular connection when backup is Wi-Fi only', async () => {
  const { diary, platform } = await createUnsyncedDevice();
  preferencesStore.setState({ isBackupWifiOnly: true });
  platform.network.setStatus('cellular');

  await syncDiary(diary);

  expect(await getBackupSummary(diary)).toMatchObject({
    pendingChangeCount: 0,
    localOnlyPhotoCount: 1,
  });
});

it('drops only the token on a 401', async () => {
  const device = await createUnsyncedDevice();
  device.activateSession('expired-token');

  await syncDiary(device.diary);

  expect(sessionStore.getState()).toMatchObject({
    account: { id: device.account.id },
    token: null,
  });
  expect(await getBackupSummary(device.diary)).toMatchObject({ pendingChangeCount: 3 });
});

it("never sends a diary with another account's session", async () => {
  const device = await createUnsyncedDevice();
  const other = await createDevice(server, await server.createAccount());
  other.activateSession();

  await syncDiary(device.diary);

  await other.sync();
  expect(await other.readVisits()).toEqual([]);
});

it('reports a server that cannot be reached', async () => {
  const { diary, platform } = await createUnsyncedDevice();
  platform.apiUrl = 'http://127.0.0.1:0';

  await syncDiary(diary);

  expect(syncStatusStore.getState()).toEqual({ isSyncing: false, problem: 'unreachable' });
});

it('downloads a missing original on demand', async () => {
  const { first } = await createSyncedPair(server);
  const newPhone = await createDevice(server, first.account);
  await syncRecords(newPhone);
  newPhone.activateSession();

  const result = await downloadMissingOriginals(newPhone.diary, await newPhone.readPhotos());

  expect(result).toEqual({ missingCount: 0, isInterrupted: false });
  expect(await newPhone.diary.files.listFiles('photos')).toHaveLength(1);
});
