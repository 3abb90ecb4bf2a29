import type { CapturedPhoto } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { MAX_PHOTO_BYTES } from '@/shared/constants/limits';

import type { PhotoSource } from '../schema';
import { isJpeg } from '../utils/jpegSegments';
import { PhotoError } from '../utils/photoError';
import { deletePhotoFiles, reservePhotoPaths } from './photoPaths';
import { type PhotoContent, readPhotoSource } from './readPhotoSource';
import { storeRenderedJpeg, storeThumbnail } from './storeRenderedJpeg';

const CONVERSION_OPTIONS = { quality: 0.92 };
/** A conversion holds a temporary JPEG and its copy, each about twice the size of a HEIC source. */
const WORKING_SPACE_FACTOR = 4;
const WORKING_SPACE_MARGIN_BYTES = 1_000_000;

/** Writes the full-size JPEG and returns its hash. */
async function storeOriginal(
  diary: Diary,
  sourceUri: string,
  { bytes, sourceHash, pixelCount }: PhotoContent,
  localPath: string,
): Promise<string> {
  if (isJpeg(bytes)) {
    await diary.files.writeBytes(localPath, bytes);
    return sourceHash;
  }
  await storeRenderedJpeg(diary, { uri: sourceUri, pixelCount }, localPath, CONVERSION_OPTIONS);
  // The server would refuse it, so it could never be backed up.
  if (((await diary.files.getByteCount(localPath)) ?? 0) > MAX_PHOTO_BYTES) {
    throw new PhotoError('tooManyBytes');
  }
  return diary.platform.crypto.computeSha256(await diary.files.readBytes(localPath));
}

/** File and image libraries have no common error code for a full disk. */
async function isDiskFull(diary: Diary, sourceByteCount: number): Promise<boolean> {
  const requiredByteCount = sourceByteCount * WORKING_SPACE_FACTOR + WORKING_SPACE_MARGIN_BYTES;
  return (await diary.platform.fileSystem.getFreeByteCount()) < requiredByteCount;
}

/**
 * Copies a photo into the diary's directory under a new id, with its thumbnail. A JPEG is kept byte
 * for byte; any other format is converted. On failure no file remains, and the source is untouched.
 */
export async function storePhoto(diary: Diary, source: PhotoSource): Promise<CapturedPhoto> {
  const content = await readPhotoSource(diary.platform, source);
  const { bytes, sourceHash, capture } = content;
  const id = diary.platform.crypto.createUuid();
  const paths = reservePhotoPaths(diary, id);
  try {
    const contentHash = await storeOriginal(diary, source.uri, content, paths.localPath);
    const { width, height } = await storeThumbnail(diary, paths, content.pixelCount);
    return { file: { id, width, height, contentHash, sourceHash, ...paths }, capture };
  } catch (cause) {
    await deletePhotoFiles(diary, paths);
    throw (await isDiskFull(diary, bytes.length)) ? new PhotoError('diskFull', { cause }) : cause;
  }
}
