import type { Capture } from '@/lib/db';
import type { Platform } from '@/lib/platform';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@/shared/constants/limits';
import { getDeviceCaptureTime, resolveCaptureTime } from '@/shared/utils/localTime';

import type { PhotoMetadata, PhotoSource } from '../schema';
import { isJpeg, parseJpegLayout } from '../utils/jpegSegments';
import { PhotoError } from '../utils/photoError';
import { readPhotoHeader } from '../utils/readPhotoMetadata';

export interface PhotoContent {
  bytes: Uint8Array;
  /** 0 if the header does not state the size. */
  pixelCount: number;
  sourceHash: string;
  /** Equals the id of a diary photo if this file is an export of it. */
  taggedPhotoId: string | null;
  capture: Capture;
}

async function readSourceBytes({ fileSystem }: Platform, uri: string): Promise<Uint8Array> {
  const reader = await fileSystem.openReader(uri).catch((cause: unknown) => {
    throw new PhotoError('unavailable', { cause });
  });
  try {
    if (reader.byteCount === 0) {
      throw new PhotoError('empty');
    }
    if (reader.byteCount > MAX_PHOTO_BYTES) {
      throw new PhotoError('tooManyBytes');
    }
    return await reader.read(0, reader.byteCount);
  } finally {
    await reader.close();
  }
}

function buildCapture(metadata: PhotoMetadata, fileTime: Date): Capture {
  const { takenAtLocal, utcOffsetMinutes, location } = metadata;
  const time =
    takenAtLocal === null
      ? getDeviceCaptureTime(fileTime)
      : resolveCaptureTime(takenAtLocal, utcOffsetMinutes);
  return {
    ...time,
    isDateEstimated: takenAtLocal === null,
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    headingDeg: null,
    pitchDeg: null,
  };
}

/** Reads, checks and hashes a photo without decoding it. Rejects with a `PhotoError`. */
export async function readPhotoSource(
  platform: Platform,
  { uri, fileTimeMs }: PhotoSource,
): Promise<PhotoContent> {
  const bytes = await readSourceBytes(platform, uri);
  const header = readPhotoHeader(bytes);
  if (header.pixelCount > MAX_PHOTO_PIXELS) {
    throw new PhotoError('tooManyPixels');
  }
  // A phone's decoder fills the missing part of a truncated JPEG with grey and reports no error.
  if (isJpeg(bytes) && parseJpegLayout(bytes).endOffset === null) {
    throw new PhotoError('truncated');
  }
  return {
    bytes,
    pixelCount: header.pixelCount,
    sourceHash: await platform.crypto.computeSha256(bytes),
    taggedPhotoId: header.photoId,
    capture: buildCapture(header, new Date(fileTimeMs ?? platform.clock.getNow())),
  };
}
