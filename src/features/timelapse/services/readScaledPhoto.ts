import { readRenderedJpeg } from '@/features/photos/core';
import type { Photo } from '@/lib/db';
import type { Diary } from '@/lib/diary';

const JPEG_QUALITY = 0.92;

/** Returns the photo as an upright JPEG without metadata, at most `shortSidePx` on its short side. */
export async function readScaledPhoto(
  { files, platform }: Diary,
  { id, localPath, width, height }: Photo,
  shortSidePx: number,
): Promise<Uint8Array> {
  if (localPath === null) {
    throw new Error(`Photo ${id} has no localPath`);
  }
  return readRenderedJpeg(platform, files.getUri(localPath), {
    maxSidePx: Math.ceil((shortSidePx * Math.max(width, height)) / Math.min(width, height)),
    quality: JPEG_QUALITY,
  });
}
