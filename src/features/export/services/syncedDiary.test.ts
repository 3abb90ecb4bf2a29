import { createTestDiary, createTestPhoto, createTestTree } from '@test/factories';
import { createDevice, createSyncedPair } from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { syncDiaryRecords } from '@/features/sync/core';
import { deleteVisitPhoto, insertVisit, listTimelineVisits } from '@/features/visits/core';
import { writeRecords } from '@/lib/diary';

import { createArchive } from './createArchive';
import { exportToGallery } from './exportToGallery';
import { listDeletedItems, restoreDeletedItem } from './recentlyDeleted';
import { restoreArchive } from './restoreArchive';

const server = setUpRealServer();

/** A phone that has pulled the row of one photo, and not its file. */
async function createNewPhone() {
  const { first } = await createSyncedPair(server);
  const newPhone = await createDevice(server, first.account);
  newPhone.activateSession();
  await syncDiaryRecords(newPhone.diary);
  return newPhone;
}

it('downloads the missing originals for a gallery export', async () => {
  const { diary } = await createNewPhone();

  expect(await exportToGallery(diary)).toMatchObject({ savedCount: 1, skippedCount: 0 });
});

it('downloads the missing originals for an archive', async () => {
  const { diary } = await createNewPhone();

  const { uri } = await createArchive(diary);

  expect(await restoreArchive(await createTestDiary(), uri)).toMatchObject({ photoCount: 1 });
});

it('stops with the missing count when the server cannot be reached', async () => {
  const { diary, platform } = await createNewPhone();
  platform.apiUrl = 'http://127.0.0.1:0';

  await expect(createArchive(diary)).rejects.toThrow(/^1 photo /);
});

it('restores a single photo that another phone deleted', async () => {
  const first = await createDevice(server, await server.createAccount());
  const second = await createDevice(server, first.account);
  const treeId = await createTestTree(first.diary);
  const photos = [await createTestPhoto(first.diary), await createTestPhoto(first.diary)];
  const visitId = await writeRecords(first.diary, (writer) =>
    insertVisit(first.diary, writer, { treeId, photos, note: '' }),
  );
  await deleteVisitPhoto(first.diary, { visitId, photoId: photos[0].file.id });
  await first.sync();
  await second.sync();
  const [deletedItem] = await listDeletedItems(second.diary);

  await restoreDeletedItem(second.diary, deletedItem);
  await second.sync();
  await server.purgeDeletions();
  await first.sync();

  const [visit] = await listTimelineVisits(first.diary, treeId, { limit: 1, offset: 0 });
  expect(visit.photos.map(({ id }) => id)).toEqual(photos.map(({ file }) => file.id));
});
