import fs from 'node:fs';

import { eq } from 'drizzle-orm';
import exifr from 'exifr';

import { scanPhotos } from '@/features/import/services/scanPhotos';
import { storePhoto } from '@/features/photos/core';
import { deleteTree } from '@/features/trees/core';
import { deleteVisit, insertVisit, updateVisit } from '@/features/visits/core';
import { photos } from '@/lib/db';
import { writeRecords } from '@/lib/diary';
import { createTestDiary, createTestTree, createTestVisit, type TestDiary } from '@test/factories';
import { buildImportSource } from '@test/importFactories';
import { describeOrientation, getFixturePath, toFileUri } from '@test/photoFixtures';

import { exportToGallery } from './exportToGallery';

let diary: TestDiary;

beforeEach(async () => {
  diary = await createTestDiary();
});

async function importFixture(fileName: string) {
  const photo = await storePhoto(diary, {
    uri: toFileUri(getFixturePath(fileName)),
    fileTimeMs: 0,
  });
  const treeId = await createTestTree(diary, {
    lat: photo.capture.lat ?? 1,
    lng: photo.capture.lng ?? 1,
  });
  const visitId = await writeRecords(diary, (writer) =>
    insertVisit(diary, writer, { treeId, photos: [photo], note: '' }),
  );
  return { treeId, visitId };
}

async function createVisits(visitCount: number) {
  const treeId = await createTestTree(diary);
  const visits = [];
  for (let index = 0; index < visitCount; index += 1) {
    visits.push(await createTestVisit(diary, treeId));
  }
  return { treeId, visits };
}

function getSavedPaths() {
  return diary.platform.photoLibrary.savedPaths;
}

function readSavedTags() {
  return exifr.parse(fs.readFileSync(getSavedPaths()[0]!), { reviveValues: false });
}

it('keeps a position in the southern and western hemispheres', async () => {
  await importFixture('south-west.jpg');

  await exportToGallery(diary);

  expect(await readSavedTags()).toMatchObject({
    latitude: expect.closeTo(-34.6, 6),
    longitude: expect.closeTo(-58.4, 6),
  });
});

it('keeps the wall-clock time of the photographer', async () => {
  await importFixture('new-years-eve.jpg');

  await exportToGallery(diary);

  expect((await readSavedTags()).DateTimeOriginal).toBe('2024:12:31 23:30:00');
});

it.each([2, 3, 4, 5, 6, 7, 8])('keeps a photo with orientation %i upright', async (orientation) => {
  await importFixture(`orientation-${orientation}.jpg`);

  await exportToGallery(diary);

  expect(await describeOrientation(fs.readFileSync(getSavedPaths()[0]!))).toEqual({
    width: 240,
    height: 320,
    isTopLeftRed: true,
  });
});

it('writes an edited date and pin instead of the file’s own', async () => {
  const { treeId, visitId } = await importFixture('south-west.jpg');
  const values = { takenAtLocal: '2020-02-29T08:05:00', isDateEstimated: false, note: '' };
  await updateVisit(diary, { visitId, values });
  await writeRecords(diary, (writer) => writer.update('tree', treeId, { lat: 48.85, lng: 2.35 }));

  await exportToGallery(diary);

  expect(await readSavedTags()).toMatchObject({
    DateTimeOriginal: '2020:02:29 08:05:00',
    latitude: expect.closeTo(48.85, 6),
    longitude: expect.closeTo(2.35, 6),
  });
});

it('writes files that an import recognises as duplicates', async () => {
  await createVisits(10);
  await exportToGallery(diary);

  const scan = await scanPhotos(
    diary,
    getSavedPaths().map((path) => buildImportSource(path)),
  );

  expect(scan).toMatchObject({ photos: [], duplicateCount: 10 });
});

it('exports only the given tree', async () => {
  await createVisits(1);
  const { treeId } = await createVisits(2);

  await exportToGallery(diary, { treeId });

  expect(getSavedPaths()).toHaveLength(2);
});

it('leaves out deleted trees and visits', async () => {
  await deleteTree(diary, (await createVisits(1)).treeId);
  await deleteVisit(diary, (await createVisits(2)).visits[0]!.visitId);

  await exportToGallery(diary);

  expect(getSavedPaths()).toHaveLength(1);
});

it('stops after the current photo when cancelled', async () => {
  await createVisits(5);
  const controller = new AbortController();

  const result = await exportToGallery(diary, {
    signal: controller.signal,
    onProgress: ({ doneCount }) => doneCount === 2 && controller.abort(),
  });

  expect(result).toEqual({ savedCount: 2, skippedCount: 0, isCancelled: true });
});

it('refuses with less than 200 MB free, and names the room for the copies too', async () => {
  await createVisits(1);
  diary.platform.fileSystem.freeByteCount = 199_999_999;

  await expect(exportToGallery(diary)).rejects.toThrow('needs 201 MB free');

  expect(getSavedPaths()).toEqual([]);
});

it('exports when 200 MB stay free beside the copies', async () => {
  await createVisits(1);
  diary.platform.fileSystem.freeByteCount = 200_100_000;

  await exportToGallery(diary);

  expect(getSavedPaths()).toHaveLength(1);
});

it('stops with the count of originals that cannot be downloaded', async () => {
  const { visits } = await createVisits(2);
  await diary.database.write((tx) =>
    tx.update(photos).set({ localPath: null }).where(eq(photos.id, visits[0]!.photoId)),
  );

  await expect(exportToGallery(diary)).rejects.toThrow(/^1 photo /);

  expect(getSavedPaths()).toEqual([]);
});

it('counts a damaged file and exports the others', async () => {
  const { visits } = await createVisits(2);
  await diary.files.writeBytes(`photos/${visits[0]!.photoId}.jpg`, Uint8Array.of(1, 2, 3));

  expect(await exportToGallery(diary)).toMatchObject({ savedCount: 1, skippedCount: 1 });
});
