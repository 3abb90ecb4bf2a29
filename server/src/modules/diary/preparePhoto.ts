import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../../http/errors.ts';
import { MAX_PHOTO_BYTES, renderVariants } from '../photos/images.ts';

/** A conversion holds the whole image in memory, unlike the resizing of a JPEG. */
const MAX_CONVERTED_MEGAPIXELS = 100;
const CONVERTED_FORMATS = ['png', 'webp'];
const HEIF_HEADER_PATTERN = /^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/s;

const limitConversion = pLimit(1);

export interface PreparedPhoto {
  jpeg: Buffer;
  /** Of the upright image. */
  width: number;
  height: number;
}

function throwInvalidImage(cause?: unknown): never {
  throw new ApiError('invalid_image', 'The file is not a complete JPEG, PNG or WebP.', { cause });
}

function convertToJpeg(file: Buffer, pixelCount: number): Promise<Buffer> {
  if (pixelCount > MAX_CONVERTED_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'image_too_large',
      `The image exceeds ${MAX_CONVERTED_MEGAPIXELS} megapixels.`,
    );
  }
  return limitConversion(() =>
    sharp(file, { autoOrient: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 92 })
      .toBuffer()
      .catch(throwInvalidImage),
  );
}

/** Keeps a JPEG byte for byte, and converts PNG and WebP. HEIC throws `unsupported_media_type`. */
export async function preparePhoto(file: Buffer): Promise<PreparedPhoto> {
  if (file.length > MAX_PHOTO_BYTES) {
    throw new ApiError('payload_too_large', `The file exceeds ${MAX_PHOTO_BYTES} bytes.`);
  }
  if (file.length === 0) throwInvalidImage();
  if (HEIF_HEADER_PATTERN.test(file.toString('latin1', 0, 12))) {
    throw new ApiError('unsupported_media_type', 'sharp cannot decode HEIC.');
  }

  const { format, autoOrient: size } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (CONVERTED_FORMATS.includes(format)) {
    return { ...size, jpeg: await convertToJpeg(file, size.width * size.height) };
  }
  // The upload would refuse a damaged file too, but only after its visit has been created.
  await renderVariants(file);
  return { ...size, jpeg: file };
}
