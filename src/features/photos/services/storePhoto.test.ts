import { createHash } from 'node:crypto';
import fs from 'node:fs';

import sharp from 'sharp';

import type { Diary } from '@/lib/diary';
import { createTestDiary } from '@test/factories';
import {
  describeOrientation,
  getFixturePath,
  readFixture,
  toFileUri,
  writeTemporaryFile,
} from '@test/photoFixtures';

import { readPhotoSource } from './readPhotoSource';
import { storePhoto } from './storePhoto';

const FILE_TIME_MS = Date.parse('2020-10-18T12:00:00Z');

function storeFile(diary: Diary, filePath: string) {
  return storePhoto(diary, { uri: toFileUri(filePath), fileTimeMs: FILE_TIME_MS });
}

async function storeFixture(fileName: string) {
  const diary = await createTestDiary();
  return { diary, ...(await storeFile(diary, getFixturePath(fileName))) };
}

function computeHash(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

function buildJpegWithStatedSize(width: number, height = width) {
  const jpeg = Buffer.from(readFixture('IMG-20201018-WA0007.jpg'));
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

it('keeps a JPEG byte for byte', async () => {
  const { diary, file } = await storeFixture('south-west.jpg');

  expect(await diary.files.readBytes(file.localPath)).toEqual(readFixture('south-west.jpg'));
});

it.each(['tagged.png', 'tagged.webp'])('converts %s and hashes both files', async (fileName) => {
  const { diary, file } = await storeFixture(fileName);

  const stored = await diary.files.readBytes(file.localPath);
  expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 240, height: 320 });
  expect(file).toMatchObject({
    contentHash: computeHash(stored),
    sourceHash: computeHash(readFixture(fileName)),
  });
});

it('keeps the wall-clock time of the photographer', async () => {
  expect((await storeFixture('new-years-eve.jpg')).capture).toMatchObject({
    takenAtLocal: '2024-12-31T23:30:00',
    takenAt: '2025-01-01T04:30:00.000Z',
    isDateEstimated: false,
  });
});

it.each(['zero-date.jpg', 'IMG-20201018-WA0007.jpg'])('estimates the date of %s', async (name) => {
  expect((await storeFixture(name)).capture).toMatchObject({
    takenAt: '2020-10-18T12:00:00.000Z',
    isDateEstimated: true,
  });
});

it.each([2, 3, 4, 5, 6, 7, 8])('stores orientation %i upright', async (orientation) => {
  const { diary, file } = await storeFixture(`orientation-${orientation}.jpg`);

  const thumbnail = await diary.files.readBytes(file.thumbnailPath);
  expect(file).toMatchObject({ width: 240, height: 320 });
  expect(await describeOrientation(thumbnail)).toEqual({
    width: 240,
    height: 320,
    isTopLeftRed: true,
  });
});

it('scales the thumbnail to 512 px', async () => {
  const diary = await createTestDiary();
  const jpeg = await sharp(readFixture('no-offset.jpg')).resize(1200).toBuffer();

  const { file } = await storeFile(diary, writeTemporaryFile('large.jpg', jpeg));

  const thumbnail = sharp(await diary.files.readBytes(file.thumbnailPath));
  expect(await thumbnail.metadata()).toMatchObject({ width: 384, height: 512 });
});

it.each([
  ['empty', new Uint8Array()],
  ['truncated', readFixture('no-offset.jpg').subarray(0, 2_000)],
  ['undecodable', new TextEncoder().encode('not a photo')],
  ['undecodable', Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)],
  ['tooManyPixels', buildJpegWithStatedSize(16_000)],
])('refuses a file as %s and leaves nothing behind', async (problem, bytes) => {
  const diary = await createTestDiary();

  await expect(storeFile(diary, writeTemporaryFile('bad.jpg', bytes))).rejects.toMatchObject({
    problem,
  });
  expect(await diary.files.listFiles('photos')).toEqual([]);
});

it('names the limit for a file over 50 MB', async () => {
  const filePath = writeTemporaryFile('huge.jpg', new Uint8Array());
  fs.truncateSync(filePath, 50_000_001);

  await expect(storeFile(await createTestDiary(), filePath)).rejects.toThrow('larger than 50 MB');
});

it('stores a file of exactly 50 MB', async () => {
  const diary = await createTestDiary();
  const filePath = writeTemporaryFile('large.jpg', readFixture('no-offset.jpg'));
  fs.truncateSync(filePath, 50_000_000);

  const { file } = await storeFile(diary, filePath);

  expect(await diary.files.getByteCount(file.localPath)).toBe(50_000_000);
});

it('reads a photo of exactly 250 megapixels', async () => {
  const { platform } = await createTestDiary();
  const uri = toFileUri(writeTemporaryFile('wide.jpg', buildJpegWithStatedSize(20_000, 12_500)));

  const { pixelCount } = await readPhotoSource(platform, { uri, fileTimeMs: null });

  expect(pixelCount).toBe(250_000_000);
});

it('names the limit for a photo over 250 megapixels', async () => {
  const filePath = writeTemporaryFile('wide.jpg', buildJpegWithStatedSize(20_000, 12_501));

  await expect(storeFile(await createTestDiary(), filePath)).rejects.toThrow(
    'more than 250 megapixels',
  );
});

it('reports a missing file as unavailable', async () => {
  const result = storeFile(await createTestDiary(), getFixturePath('missing.jpg'));

  await expect(result).rejects.toMatchObject({ problem: 'unavailable' });
});

it.each(['no-offset.jpg', 'tagged.png'])('reports a full disk for %s', async (fileName) => {
  const diary = await createTestDiary();
  diary.platform.fileSystem.freeByteCount = 0;

  await expect(storeFile(diary, getFixturePath(fileName))).rejects.toThrow('out of storage');
});

it('leaves no temporary file', async () => {
  const { diary } = await storeFixture('tagged.png');

  expect(await diary.platform.fileSystem.cacheStore.listFiles('rendered')).toEqual([]);
});

/** Stores the file ten times at once. Each decode reads a small fixture in its place. */
async function getPeakDecodeCount(filePath: string) {
  const diary = await createTestDiary();
  const { renderJpeg } = diary.platform.imageProcessor;
  const fixtureUri = toFileUri(getFixturePath('tagged.png'));
  let activeCount = 0;
  let peakCount = 0;
  diary.platform.imageProcessor.renderJpeg = (_, options) => {
    activeCount += 1;
    peakCount = Math.max(peakCount, activeCount);
    return renderJpeg(fixtureUri, options).finally(() => (activeCount -= 1));
  };
  await Promise.all(Array.from({ length: 10 }, () => storeFile(diary, filePath)));
  return peakCount;
}

it('decodes at most three photos at once', async () => {
  expect(await getPeakDecodeCount(getFixturePath('tagged.png'))).toBe(3);
});

it('decodes 64-megapixel photos one at a time', async () => {
  const filePath = writeTemporaryFile('large.jpg', buildJpegWithStatedSize(8_000));

  expect(await getPeakDecodeCount(filePath)).toBe(1);
});

it('finds a photo after the document directory has moved and the cache was cleared', async () => {
  const { diary, file } = await storeFixture('south-west.jpg');
  const documents = `${diary.platform.directory}/documents`;

  fs.renameSync(`${documents}/diaries/guest`, `${documents}/moved`);
  await diary.platform.fileSystem.cacheStore.delete('');

  const movedFiles = diary.platform.fileSystem.getDocumentStore('moved');
  expect(await movedFiles.readBytes(file.localPath)).toEqual(readFixture('south-west.jpg'));
  expect(await movedFiles.getByteCount(file.thumbnailPath)).toBeGreaterThan(0);
});

it('refuses a photo whose conversion exceeds the limit, because it could not be backed up', async () => {
  const diary = await createTestDiary();
  const uri = toFileUri(writeTemporaryFile('converted.jpg', new Uint8Array(50_000_001)));
  jest
    .spyOn(diary.platform.imageProcessor, 'renderJpeg')
    .mockResolvedValueOnce({ uri, sourceSize: { width: 10_000, height: 10_000 } });

  const storing = storeFile(diary, getFixturePath('tagged.png'));

  await expect(storing).rejects.toMatchObject({ problem: 'tooManyBytes' });
  expect(await diary.files.listFiles('photos')).toEqual([]);
});
