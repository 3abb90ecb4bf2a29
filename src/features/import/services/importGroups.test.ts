import { writePhotoMetadata } from '@/features/photos/core';
import { deleteOrphanedFiles } from '@/features/photos/services/deleteOrphanedFiles';
import { deleteTree, listTreeSummaries } from '@/features/trees/core';
import { deleteVisit, listVisitCovers } from '@/features/visits/core';
import { photos } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { createTestDiary } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { buildImportSource, getPositionNorth } from '@test/importFactories';
import {
  getFixturePath,
  readFixture,
  writeTaggedPhoto,
  writeTemporaryFile,
} from '@test/photoFixtures';

import type { TaskOptions } from '../types';
import { groupPhotosByPlace } from '../utils/groupPhotosByPlace';
import { listExistingTrees } from './existingTrees';
import { importGroups } from './importGroups';
import { scanPhotos } from './scanPhotos';

/** Each tree is 100 m from the last, and has ten photos on each day. */
function writePhotos(photoCount: number, treeCount = 1) {
  return Array.from({ length: photoCount }, (_, index) =>
    writeTaggedPhoto(`${index}.jpg`, {
      takenAtLocal: `${2000 + Math.floor(index / treeCount / 10)}-05-01T10:00:00`,
      location: getPositionNorth((index % treeCount) * 100),
    }),
  );
}

async function importFiles(diary: Diary, filePaths: string[], options?: TaskOptions) {
  const scan = (await scanPhotos(diary, filePaths.map(buildImportSource)))!;
  const groups = groupPhotosByPlace(scan.photos, await listExistingTrees(diary));
  return { scan, ...(await importGroups(diary, groups, options)) };
}

function listPhotos(diary: Diary) {
  return diary.database.read.select().from(photos);
}

function listTrees(diary: Diary) {
  return listTreeSummaries(diary, { limit: 100 });
}

it('makes one visit of the photos of one local day', async () => {
  const diary = await createTestDiary();

  await importFiles(diary, writePhotos(20));

  expect(await listTrees(diary)).toMatchObject([{ visitCount: 2 }]);
});

it('names new trees after the town, with no reminder', async () => {
  const diary = await createTestDiary();

  await importFiles(diary, writePhotos(2, 2));

  const trees = (await listTrees(diary)).map(({ tree }) => [
    tree.name,
    tree.placeName,
    tree.reminderDays,
  ]);
  expect(trees.sort()).toEqual([
    ['Tree near Bath 2', 'Bath', null],
    ['Tree near Bath', 'Bath', null],
  ]);
});

it.each([
  ['south-west.jpg', -34.6, -58.4],
  ['prime-meridian.jpg', 51.4779, 0],
])('pins %s at its coordinates', async (fileName, lat, lng) => {
  const diary = await createTestDiary();

  await importFiles(diary, [getFixturePath(fileName)]);

  expect(await listExistingTrees(diary)).toMatchObject([
    { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) },
  ]);
});

describe('duplicates', () => {
  it('skips and counts photos that are imported twice', async () => {
    const diary = await createTestDiary();
    const filePaths = writePhotos(10);
    await importFiles(diary, filePaths);

    expect(await importFiles(diary, filePaths)).toMatchObject({
      addedCount: 0,
      scan: { duplicateCount: 10 },
    });
  });

  it('skips a second copy within one import', async () => {
    const copy = writeTemporaryFile('copy.png', readFixture('tagged.png'));

    const result = await importFiles(await createTestDiary(), [getFixturePath('tagged.png'), copy]);

    expect(result).toMatchObject({ addedCount: 1, scan: { duplicateCount: 1 } });
  });

  it('skips an export of a photo in the diary', async () => {
    const diary = await createTestDiary();
    await importFiles(diary, writePhotos(1));
    const [photo] = await listPhotos(diary);
    const tags = { takenAtLocal: null, utcOffsetMinutes: null, location: null, photoId: photo!.id };
    const exported = writePhotoMetadata(await diary.files.readBytes(photo!.localPath!), tags);

    const result = await importFiles(diary, [writeTemporaryFile('export.jpg', exported)]);

    expect(result.scan.duplicateCount).toBe(1);
  });

  it('keeps different photos that a camera tagged with one id', async () => {
    const filePaths = [0, 1].map((meters) =>
      writeTaggedPhoto('same-id.jpg', { location: getPositionNorth(meters) }),
    );

    expect((await importFiles(await createTestDiary(), filePaths)).addedCount).toBe(2);
  });

  it('imports the photo of a deleted visit again', async () => {
    const diary = await createTestDiary();
    const filePaths = writePhotos(1);
    const { treeIds } = await importFiles(diary, filePaths);
    await deleteVisit(diary, (await listVisitCovers(diary, treeIds[0]!))[0]!.visit.id);

    expect((await importFiles(diary, filePaths)).addedCount).toBe(1);
  });

  it('imports the photo of a deleted tree again', async () => {
    const diary = await createTestDiary();
    const filePaths = writePhotos(1);
    await deleteTree(diary, (await importFiles(diary, filePaths)).treeIds[0]!);

    expect((await importFiles(diary, filePaths)).addedCount).toBe(1);
  });
});

describe('interruptions', () => {
  it('names bad files and imports the others', async () => {
    const empty = writeTemporaryFile('empty.jpg', new Uint8Array());
    const truncated = writeTemporaryFile(
      'cut.jpg',
      readFixture('no-offset.jpg').subarray(0, 2_000),
    );

    const result = await importFiles(await createTestDiary(), [
      empty,
      ...writePhotos(2),
      truncated,
    ]);

    expect(result.addedCount).toBe(2);
    expect(result.scan.failures).toMatchObject([
      { source: { fileName: 'empty.jpg' }, message: 'This file is empty.' },
      { source: { fileName: 'cut.jpg' }, message: expect.stringContaining('cut short') },
    ]);
  });

  it('keeps what was added when it is stopped', async () => {
    const diary = await createTestDiary();
    const controller = new AbortController();

    await importFiles(diary, writePhotos(9), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await listPhotos(diary)).toHaveLength(3);
  });

  it('stops at a full disk and says so', async () => {
    const diary = await createTestDiary();

    const result = await importFiles(diary, writePhotos(9), {
      onProgress: () => (diary.platform.fileSystem.freeByteCount = 0),
    });

    expect(result).toMatchObject({ addedCount: 3, failures: [], error: { problem: 'diskFull' } });
  });

  it('completes 600 photos after a kill at 150', async () => {
    const filePaths = writePhotos(600, 5);
    const killed = await createTestDiary();
    await new Promise<void>((resolve) => {
      void importFiles(killed, filePaths, {
        onProgress(doneCount) {
          if (doneCount === 150) {
            // The next photos are on disk, and the write of their thumbnails never returns.
            killed.files.copyFrom = () => new Promise(() => resolve());
          }
        },
      });
    });
    await killed.database.close();

    const diary = await createTestDiary(createFakePlatform({}, killed.platform.directory));
    await deleteOrphanedFiles(diary);
    const result = await importFiles(diary, filePaths);

    expect(result).toMatchObject({ addedCount: 450, scan: { duplicateCount: 150 } });
    expect((await listTrees(diary)).map(({ visitCount }) => visitCount)).toEqual([
      12, 12, 12, 12, 12,
    ]);
    expect(await diary.files.listFiles('photos')).toHaveLength(600);
  }, 120_000);

  it('refuses more than 2,000 photos before reading any', async () => {
    const sources = Array.from({ length: 2_001 }, () => buildImportSource('missing.jpg'));

    await expect(scanPhotos(await createTestDiary(), sources)).rejects.toThrow(
      'up to 2,000 photos',
    );
  });
});

it('stops when the tree is deleted during the import', async () => {
  const diary = await createTestDiary();
  const [firstPath, ...otherPaths] = writePhotos(2);
  const { treeIds } = await importFiles(diary, [firstPath!]);
  const scan = (await scanPhotos(diary, otherPaths.map(buildImportSource)))!;
  const groups = groupPhotosByPlace(scan.photos, await listExistingTrees(diary));
  await deleteTree(diary, treeIds[0]!);

  const result = await importGroups(diary, groups);

  expect(result).toMatchObject({
    addedCount: 0,
    error: { message: expect.stringContaining('no longer in your diary') },
  });
});
