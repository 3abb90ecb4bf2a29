import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createTestDiary, createTestTree, createTestVisit, type TestDiary } from '@test/factories';
import { toFileUri, writeTemporaryFile } from '@test/photoFixtures';
import { readDiaryState } from '@test/readDiaryState';

import type { Manifest } from '../schema';
import type { TaskOptions } from '../types';
import { createArchive } from './createArchive';
import { restoreArchive } from './restoreArchive';

const EMPTY_DIARY = { trees: [], visits: [], photos: [], paths: [] };

type Files = Record<string, Uint8Array>;

let archive: Buffer;
let diary: TestDiary;

beforeAll(async () => {
  const source = await createTestDiary();
  const treeId = await createTestTree(source, { name: 'Chêne' });
  await createTestVisit(source, treeId, { takenAtLocal: '2025-01-01T10:00:00', note: 'Snow' });
  await createTestVisit(source, treeId);
  archive = fs.readFileSync(fileURLToPath((await createArchive(source)).uri));
});

beforeEach(async () => {
  diary = await createTestDiary();
});

function restoreBytes(bytes: Uint8Array, options?: TaskOptions) {
  return restoreArchive(diary, toFileUri(writeTemporaryFile('diary.zip', bytes)), options);
}

function editArchive(edit: (manifest: Manifest, files: Files) => unknown) {
  const files: Files = unzipSync(archive);
  const manifest = JSON.parse(strFromU8(files['diary.json']!));
  edit(manifest, files);
  return zipSync({ ...files, 'diary.json': strToU8(JSON.stringify(manifest)) });
}

function getLastPhoto(manifest: Manifest) {
  return manifest.trees[0]!.visits[1]!.photos[0]!;
}

function replaceLastPhotoWithText(manifest: Manifest, files: Files) {
  const photo = getLastPhoto(manifest);
  files[photo.path] = strToU8('text');
  photo.contentHash = createHash('sha256').update('text').digest('hex');
}

const REFUSED_FILES: [description: string, problem: string, createFile: () => Uint8Array][] = [
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a text file', 'foreign', () => strToU8('Dear diary')],
  ['a ZIP of other files', 'foreign', () => zipSync({ 'a.txt': strToU8('a') })],
  ['another app’s diary.json', 'foreign', () => zipSync({ 'diary.json': strToU8('{"days":[]}') })],
  ['a newer version', 'newer', () => editArchive((manifest) => (manifest.version = 2))],
  ['a truncated archive', 'damaged', () => archive.subarray(0, -30)],
  [
    'a changed byte in a note',
    'damaged',
    () => Buffer.from(archive.toString('latin1').replace('Snow', 'Show'), 'latin1'),
  ],
  [
    'a missing photo',
    'damaged',
    () => editArchive((manifest, files) => delete files[getLastPhoto(manifest).path]),
  ],
  [
    'a changed byte in a photo',
    'damaged',
    () => editArchive((manifest, files) => (files[getLastPhoto(manifest).path]![10] = 0)),
  ],
  ['a photo that is no image', 'damaged', () => editArchive(replaceLastPhotoWithText)],
  ['a latitude of 91', 'damaged', () => editArchive((manifest) => (manifest.trees[0]!.lat = 91))],
  [
    'a repeated id',
    'damaged',
    () => editArchive((manifest) => manifest.trees.push(manifest.trees[0]!)),
  ],
  [
    'a photo path with ..',
    'unsafePath',
    () => editArchive((manifest) => (getLastPhoto(manifest).path = 'photos/../../a.jpg')),
  ],
  [
    'a photo path outside photos/',
    'unsafePath',
    () => editArchive((manifest) => (getLastPhoto(manifest).path = 'diary.json')),
  ],
  [
    'an entry with ..',
    'unsafePath',
    () => editArchive((_, files) => (files['../a.jpg'] = strToU8('a'))),
  ],
];

it.each(REFUSED_FILES)('refuses %s as %s and changes nothing', async (_, problem, createFile) => {
  await expect(restoreBytes(createFile())).rejects.toMatchObject({ problem });

  expect(await readDiaryState(diary)).toEqual(EMPTY_DIARY);
});

it('names the field of diary.json that is invalid', async () => {
  const bytes = editArchive((manifest) => (manifest.trees[0]!.visits[1]!.takenAt = '21/04/2025'));

  await expect(restoreBytes(bytes)).rejects.toThrow('diary.json: trees[0].visits[1].takenAt');
});

it('names the photo that is missing', async () => {
  const bytes = editArchive((manifest, files) => delete files[getLastPhoto(manifest).path]);

  await expect(restoreBytes(bytes)).rejects.toThrow('The fault is in photos/001 Chêne/');
});

it('restores a stored archive of format version 1', async () => {
  await restoreBytes(fs.readFileSync('test/fixtures/archives/version-1.zip'));

  const { trees, visits, photos } = await readDiaryState(diary);
  expect(trees).toMatchObject([
    { name: 'Chêne de Łódź', memorial: { personName: 'Alan Whitlock', bornDate: '1948' } },
  ]);
  expect(visits).toMatchObject([
    { takenAtLocal: '2024-12-31T23:30:00', utcOffsetMinutes: -300, note: '公園の桜が満開' },
    { takenAtLocal: '2025-04-21T10:00:00', isDateEstimated: true },
  ]);
  expect(photos).toHaveLength(2);
});

it('restores an archive that was unpacked and zipped again on macOS', async () => {
  const entries = Object.entries(unzipSync(archive)).map(([path, bytes]) => [
    `Leafback/${path.normalize('NFD')}`,
    bytes,
  ]);
  const files = { '__MACOSX/Leafback/._diary.json': strToU8('?'), ...Object.fromEntries(entries) };

  expect(await restoreBytes(zipSync(files))).toEqual({
    treeCount: 1,
    visitCount: 2,
    photoCount: 2,
  });
});

it('changes nothing when cancelled after the first photo', async () => {
  const controller = new AbortController();
  const restoration = restoreBytes(archive, {
    signal: controller.signal,
    onProgress: ({ doneCount }) => doneCount === 1 && controller.abort(),
  });

  await expect(restoration).rejects.toThrow('cancelled');

  expect(await readDiaryState(diary)).toEqual(EMPTY_DIARY);
});

it('refuses when the photos would not fit', async () => {
  diary.platform.fileSystem.freeByteCount = 200_000_000;

  await expect(restoreBytes(archive)).rejects.toThrow('needs 201 MB free');
});
