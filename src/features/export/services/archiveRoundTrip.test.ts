import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { deleteTree } from '@/features/trees/core';
import { deleteVisit, insertVisit } from '@/features/visits/core';
import { users } from '@/lib/db';
import { type Diary, writeRecords } from '@/lib/diary';
import { createTestDiary, createTestPhoto, createTestTree, createTestVisit } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { readDiaryState } from '@test/readDiaryState';

import { createArchive } from './createArchive';
import { restoreArchive } from './restoreArchive';

const NOTHING_ADDED = { treeCount: 0, visitCount: 0, photoCount: 0 };
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const textArbitrary = fc.oneof(
  fc.constantFrom(
    '<script>alert("a", \'b\')</script>',
    '../../x',
    'a\nb 🌳',
    "'); drop table trees;--",
  ),
  fc.string({ unit: 'grapheme', maxLength: 10 }).map((text) => `a${text}z`),
);
const getDegreesArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const visitArbitrary = fc.record({
  note: textArbitrary,
  hasSecondPhoto: fc.boolean(),
  capture: fc.record({
    takenAtLocal: fc
      .date({ min: new Date('1990-01-01'), max: new Date('2027-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 19)),
    utcOffsetMinutes: fc.option(fc.integer({ min: -720, max: 840 })),
    isDateEstimated: fc.boolean(),
    headingDeg: fc.option(getDegreesArbitrary(0, 360)),
    pitchDeg: fc.option(getDegreesArbitrary(-90, 90)),
  }),
});
const treeArbitrary = fc.record({
  name: textArbitrary,
  species: fc.option(textArbitrary),
  storyNote: textArbitrary,
  placeName: fc.option(textArbitrary),
  lat: getDegreesArbitrary(-90, 90),
  lng: getDegreesArbitrary(-180, 180),
  reminderDays: fc.option(fc.integer({ min: 1, max: 365 })),
  memorial: fc.option(
    fc.record({
      personName: textArbitrary,
      bornDate: fc.constantFrom(null, '1948', '1948-02-29'),
      diedDate: fc.constant('2019'),
      dedication: textArbitrary,
      remembranceDay: fc.constantFrom(null, '02-29'),
    }),
  ),
  visits: fc.array(visitArbitrary, { maxLength: 3 }),
});
const diaryArbitrary = fc.array(treeArbitrary, { maxLength: 4 }).map(async (trees) => {
  const diary = await createTestDiary();
  for (const { visits, ...tree } of trees) {
    const treeId = await createTestTree(diary, tree);
    for (const { note, hasSecondPhoto, capture } of visits) {
      const cover = await createTestPhoto(diary, capture);
      const others = hasSecondPhoto ? [await createTestPhoto(diary)] : [];
      await writeRecords(diary, (writer) =>
        insertVisit(diary, writer, { treeId, note, photos: [cover, ...others] }),
      );
    }
  }
  return diary;
});

/** Returns one line for each record, with its parents and its file's hash, and without ids. */
async function describeWithoutIds(diary: Diary) {
  const { trees, visits, photos } = await readDiaryState(diary);
  const withTree = visits.map((visit) => ({
    ...visit,
    tree: trees.find(({ id }) => id === visit.treeId),
  }));
  const withVisit = await Promise.all(
    photos.map(async (photo) => ({
      ...photo,
      visit: withTree.find(({ id }) => id === photo.visitId),
      fileHash: createHash('sha256')
        .update(await diary.files.readBytes(photo.localPath!))
        .digest('hex'),
    })),
  );
  return [...trees, ...withTree, ...withVisit]
    .map((record) => JSON.stringify(record).replace(UUID_PATTERN, 'id'))
    .sort();
}

async function createDiaryWithVisits() {
  const diary = await createTestDiary(createFakePlatform(), 'owner');
  const treeId = await createTestTree(diary);
  const first = await createTestVisit(diary, treeId, { takenAtLocal: '2025-01-01T10:00:00' });
  const second = await createTestVisit(diary, treeId, { note: 'Bees' });
  return { diary, treeId, first, second };
}

async function restoreOnNewPhone(source: Diary) {
  const { uri } = await createArchive(source);
  const target = await createTestDiary();
  await restoreArchive(target, uri);
  return { target, uri, ...(await readDiaryState(target)) };
}

it('restores any diary as an equal one, ids aside', async () => {
  const property = fc.asyncProperty(diaryArbitrary, async (pendingDiary) => {
    const source = await pendingDiary;
    const { target } = await restoreOnNewPhone(source);
    expect(await describeWithoutIds(target)).toEqual(await describeWithoutIds(source));
  });
  await fc.assert(property, { seed: 20270110, numRuns: 20 });
});

it('changes nothing in a second restore of any diary', async () => {
  const property = fc.asyncProperty(diaryArbitrary, async (pendingDiary) => {
    const { target, uri, ...before } = await restoreOnNewPhone(await pendingDiary);
    await restoreArchive(target, uri);
    expect(await readDiaryState(target)).toEqual(before);
  });
  await fc.assert(property, { seed: 20270111, numRuns: 20 });
});

it('adds nothing to the diary that the archive came from', async () => {
  const { diary } = await createDiaryWithVisits();

  expect(await restoreArchive(diary, (await createArchive(diary)).uri)).toEqual(NOTHING_ADDED);
});

it('recognises a restored tree after it was renamed', async () => {
  const { target, uri, trees } = await restoreOnNewPhone((await createDiaryWithVisits()).diary);
  await writeRecords(target, (writer) => writer.update('tree', trees[0]!.id, { name: 'Renamed' }));

  expect(await restoreArchive(target, uri)).toEqual(NOTHING_ADDED);
});

it('brings a deleted visit back into its tree', async () => {
  const { diary, treeId, second } = await createDiaryWithVisits();
  const { uri } = await createArchive(diary);
  await deleteVisit(diary, second.visitId);

  expect(await restoreArchive(diary, uri)).toEqual({ treeCount: 0, visitCount: 1, photoCount: 1 });
  expect((await readDiaryState(diary)).visits).toContainEqual(
    expect.objectContaining({ treeId, note: 'Bees', deletedAt: null }),
  );
});

/** The diary lacks one archived visit of a tree that has since changed by `treePatch`. */
async function restoreIntoChangedTree(treePatch: object) {
  const { diary, treeId, second } = await createDiaryWithVisits();
  const { uri } = await createArchive(diary);
  await deleteVisit(diary, second.visitId);
  await writeRecords(diary, (writer) => writer.update('tree', treeId, treePatch));
  await restoreArchive(diary, uri);
  return { diary, uri };
}

it.each([
  ['a public tree', { privacy: 'public' }],
  ["someone else's tree", { ownerId: 'maya' }],
])('restores a visit of %s into a private copy', async (_, treePatch) => {
  const { diary } = await restoreIntoChangedTree(treePatch);

  const { trees, visits } = await readDiaryState(diary);
  const visit = visits.find(({ note, deletedAt }) => note === 'Bees' && deletedAt === null);
  expect(trees.find(({ id }) => id === visit!.treeId)).toMatchObject({
    ownerId: 'owner',
    privacy: 'private',
  });
});

it('makes only one private copy of a public tree', async () => {
  const { diary, uri } = await restoreIntoChangedTree({ privacy: 'public' });

  expect(await restoreArchive(diary, uri)).toEqual(NOTHING_ADDED);
});

it('leaves deleted trees out of the archive', async () => {
  const { diary, treeId } = await createDiaryWithVisits();
  await deleteTree(diary, treeId);

  expect(await createArchive(diary)).toMatchObject(NOTHING_ADDED);
});

it('restores a public tree as private', async () => {
  const { diary, treeId } = await createDiaryWithVisits();
  await writeRecords(diary, (writer) => writer.update('tree', treeId, { privacy: 'public' }));

  expect((await restoreOnNewPhone(diary)).trees).toMatchObject([{ privacy: 'private' }]);
});

it('names another author in the note of a restored visit', async () => {
  const { diary, second } = await createDiaryWithVisits();
  await writeRecords(diary, async (writer) => {
    await writer.tx.insert(users).values([
      { id: 'maya', displayName: 'Maya', createdAt: writer.timestamp },
      { id: 'owner', displayName: 'Jo', createdAt: writer.timestamp },
    ]);
    await writer.update('visit', second.visitId, { authorId: 'maya' });
  });

  expect((await restoreOnNewPhone(diary)).visits).toMatchObject([
    { authorId: 'guest', note: '' },
    { authorId: 'guest', note: 'Bees\n— Maya' },
  ]);
});

it('keeps a photo aligned to its restored reference', async () => {
  const { diary, first, second } = await createDiaryWithVisits();
  const transform = {
    scale: 1.1,
    rotationDeg: 2,
    translateX: 0.1,
    translateY: 0,
    source: 'manual',
  } as const;
  const alignment = { ...transform, referenceFrameId: first.photoId };
  await writeRecords(diary, (writer) => writer.update('photo', second.photoId, { alignment }));

  const [reference, aligned] = (await restoreOnNewPhone(diary)).photos;

  expect(aligned!.alignment).toEqual({ ...transform, referenceFrameId: reference!.id });
});

it('leaves a damaged photo out, and keeps the note of its visit', async () => {
  const { diary, second } = await createDiaryWithVisits();
  await diary.files.writeBytes(`photos/${second.photoId}.jpg`, Uint8Array.of(1, 2, 3));

  expect(await createArchive(diary)).toMatchObject({ photoCount: 1, skippedCount: 1 });
  expect((await restoreOnNewPhone(diary)).visits).toMatchObject([{ note: '' }, { note: 'Bees' }]);
});

it('leaves no partial archive after a cancellation', async () => {
  const { diary } = await createDiaryWithVisits();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createArchive(diary, options)).rejects.toThrow('cancelled');

  expect(await diary.platform.fileSystem.cacheStore.listFiles('archive')).toEqual([]);
});
