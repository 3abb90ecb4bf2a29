import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';

import { type PhotoMetadata, writePhotoMetadata } from '@/features/photos/core';

import { createTemporaryDirectory } from './temporaryDirectory';

export function getFixturePath(fileName: string): string {
  return path.resolve('test/fixtures/import-cases', fileName);
}

export function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(fs.readFileSync(getFixturePath(fileName)));
}

/** Writes `bytes` into a new temporary directory and returns the file's path. */
export function writeTemporaryFile(fileName: string, bytes: Uint8Array): string {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  fs.writeFileSync(filePath, bytes);
  return filePath;
}

export function toFileUri(filePath: string): string {
  return pathToFileURL(filePath).href;
}

/** Writes a small JPEG with `metadata` and a hash of its own, and returns its path. */
export function writeTaggedPhoto(fileName: string, metadata: Partial<PhotoMetadata>): string {
  const jpeg = writePhotoMetadata(readFixture('no-offset.jpg'), {
    takenAtLocal: '2025-04-21T10:15:00',
    utcOffsetMinutes: 0,
    location: null,
    photoId: fileName,
    ...metadata,
  });
  return writeTemporaryFile(fileName, jpeg);
}

/** An upright orientation fixture is 240×320 with a red square at the top left. */
export async function describeOrientation(bytes: Uint8Array) {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [red = 0, green = 0] = data.subarray((10 * info.width + 10) * info.channels);
  return { width: info.width, height: info.height, isTopLeftRed: red > 180 && green < 90 };
}
