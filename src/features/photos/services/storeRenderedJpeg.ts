import { Semaphore } from 'async-mutex';

import type { Diary } from '@/lib/diary';
import type { RenderJpegOptions } from '@/lib/platform';
import type { Size } from '@/shared/types/size';

import { PhotoError } from '../utils/photoError';
import type { PhotoPaths } from './photoPaths';

/** A decoded 12-megapixel photo takes 48 MB. */
export const MAX_CONCURRENT_DECODES = 3;
/** A larger photo takes several of the decode slots, so that three of them cannot exhaust memory. */
const PIXELS_PER_DECODE_SLOT = 25_000_000;
const THUMBNAIL_OPTIONS = { maxSidePx: 512, quality: 0.8 };

const decodeSemaphore = new Semaphore(MAX_CONCURRENT_DECODES);

function countDecodeSlots(pixelCount: number): number {
  const slotCount = Math.ceil(pixelCount / PIXELS_PER_DECODE_SLOT);
  return Math.min(MAX_CONCURRENT_DECODES, Math.max(1, slotCount));
}

/** Decodes `source` into a JPEG at `path`, and returns its upright size. `pixelCount` may be 0. */
export async function storeRenderedJpeg(
  { files, platform }: Diary,
  source: { uri: string; pixelCount: number },
  path: string,
  options: RenderJpegOptions,
): Promise<Size> {
  const rendered = await decodeSemaphore
    .runExclusive(
      () => platform.imageProcessor.renderJpeg(source.uri, options),
      countDecodeSlots(source.pixelCount),
    )
    .catch((cause: unknown) => {
      throw new PhotoError('undecodable', { cause });
    });
  try {
    await files.copyFrom(rendered.uri, path);
    return rendered.sourceSize;
  } finally {
    await platform.fileSystem.deleteTemporaryFile(rendered.uri);
  }
}

/** Writes the thumbnail of the JPEG at `localPath`, and returns that JPEG's upright size. */
export function storeThumbnail(diary: Diary, paths: PhotoPaths, pixelCount = 0): Promise<Size> {
  const source = { uri: diary.files.getUri(paths.localPath), pixelCount };
  return storeRenderedJpeg(diary, source, paths.thumbnailPath, THUMBNAIL_OPTIONS);
}
