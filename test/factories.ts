import { createHash, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { insertTree, type NewTree } from '@/features/trees/core';
import { insertVisit } from '@/features/visits/core';
import type { Capture, CapturedPhoto } from '@/lib/db';
import { type Diary, GUEST_USER_ID, openDiary, writeRecords } from '@/lib/diary';
import { resolveCaptureTime } from '@/shared/utils/localTime';

import { createFakePlatform, type FakePlatform } from './fakes/createFakePlatform';

export type TestDiary = Diary & { platform: FakePlatform };

export async function createTestDiary(
  platform = createFakePlatform(),
  userId = GUEST_USER_ID,
): Promise<TestDiary> {
  return (await openDiary(platform, userId)) as TestDiary;
}

/** Inserts a tree without visits and returns its id. */
export function createTestTree(diary: Diary, overrides: Partial<NewTree> = {}): Promise<string> {
  const tree = { name: 'Old oak', lat: 51.4545, lng: -2.5879, ...overrides };
  return writeRecords(diary, (writer) => insertTree(diary, writer, tree));
}

export function buildCapture(overrides: Partial<Capture> = {}): Capture {
  const { takenAtLocal = '2026-06-06T10:00:00', utcOffsetMinutes = 0 } = overrides;
  return {
    ...resolveCaptureTime(takenAtLocal, utcOffsetMinutes),
    isDateEstimated: false,
    lat: null,
    lng: null,
    headingDeg: null,
    pitchDeg: null,
    ...overrides,
  };
}

let templateJpeg: Buffer | undefined;

/** Returns a 24×32 JPEG whose comment segment holds `id`, so that each one has its own hash. */
async function createUniqueJpeg(id: string): Promise<Buffer> {
  templateJpeg ??= await sharp({
    create: { width: 24, height: 32, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0, id.length + 2]), Buffer.from(id)]);
  return Buffer.concat([templateJpeg.subarray(0, 2), comment, templateJpeg.subarray(2)]);
}

/** Writes a small JPEG and its thumbnail into the diary's directory. */
export async function createTestPhoto(
  diary: Diary,
  capture: Partial<Capture> = {},
): Promise<CapturedPhoto> {
  const id = randomUUID();
  const jpeg = await createUniqueJpeg(id);
  const hash = createHash('sha256').update(jpeg).digest('hex');
  const paths = { localPath: `photos/${id}.jpg`, thumbnailPath: `thumbnails/${id}.jpg` };
  await diary.files.writeBytes(paths.localPath, jpeg);
  await diary.files.writeBytes(paths.thumbnailPath, jpeg);
  return {
    file: { id, width: 24, height: 32, contentHash: hash, sourceHash: hash, ...paths },
    capture: buildCapture(capture),
  };
}

/** Inserts a visit with one photo. */
export async function createTestVisit(
  diary: Diary,
  treeId: string,
  { note = '', ...capture }: Partial<Capture> & { note?: string } = {},
): Promise<{ visitId: string; photoId: string }> {
  const photo = await createTestPhoto(diary, capture);
  const visitId = await writeRecords(diary, (writer) =>
    insertVisit(diary, writer, { treeId, photos: [photo], note }),
  );
  return { visitId, photoId: photo.file.id };
}
