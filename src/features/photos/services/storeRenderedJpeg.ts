import { Semaphore } from 'async-mutex';

import type { Diary } from '@/lib/diary';
import type { RenderJpegOptions } from '@/lib/platform';
import type { Size } from '@/shared/types/size';

import { PhotoError } from '../utils/photoError';
import type { PhotoPaths } from './photoPaths';

/** A decoded 12-megapixel photo takes 48 MB. */
export const MAX_CONCURRENT_DECODES = 3;
const THUMBNAIL_OPTIONS = { maxSidePx: 512, quality: 0.8 };

const decodeSemaphore = new Semaphore(MAX_CONCURRENT_DECODES);

/** Decodes `sourceUri` into a JPEG at `path`, and returns the upright size of the source. */
export async function storeRenderedJpeg(
  { files, platform }: Diary,
  sourceUri: string,
  path: string,
  options: RenderJpegOptions,
): Promise<Size> {
  const rendered = await decodeSemaphore
    .runExclusive(() => platform.imageProcessor.renderJpeg(sourceUri, options))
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
export function storeThumbnail(diary: Diary, paths: PhotoPaths): Promise<Size> {
  const sourceUri = diary.files.getUri(paths.localPath);
  return storeRenderedJpeg(diary, sourceUri, paths.thumbnailPath, THUMBNAIL_OPTIONS);
}
