import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../../http/errors.ts';

export const MAX_PHOTO_BYTES = 50 * 1024 * 1024;

const MAX_MEGAPIXELS = 250;
const DISPLAY_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 512;
const AVATAR_SIZE_PX = 256;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const JPEG_OPTIONS = { quality: 82 };
const FIT_INSIDE = { fit: 'inside', withoutEnlargement: true } as const;

// No image is decoded twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

// sharp shares libuv's four threads with file and DNS calls. Queueing here keeps a burst of uploads
// from delaying those calls, and bounds the memory of decoded pixels.
const limitDecoding = pLimit(3);

function throwInvalidImage(cause?: unknown): never {
  throw new ApiError('invalid_image', 'The file is not a complete JPEG image.', { cause });
}

/** Opens `jpeg` upright. sharp's output is sRGB and carries no metadata. */
async function openJpeg(jpeg: Uint8Array): Promise<Sharp> {
  if (!JPEG_SIGNATURE.every((byte, index) => jpeg[index] === byte)) throwInvalidImage();

  // Many cameras write files that decode with warnings, so only truncation is refused.
  const image = sharp(jpeg, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidImage);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError('image_too_large', `The image exceeds ${MAX_MEGAPIXELS} megapixels.`);
  }
  return image;
}

/** Decodes `jpeg` once, at display size, and encodes both variants from those pixels. */
export function renderVariants(jpeg: Uint8Array): Promise<{ display: Buffer; thumbnail: Buffer }> {
  return limitDecoding(async () => {
    const image = await openJpeg(jpeg);
    const { data, info } = await image
      .resize(DISPLAY_SIZE_PX, DISPLAY_SIZE_PX, FIT_INSIDE)
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(throwInvalidImage);

    const raw = { width: info.width, height: info.height, channels: info.channels };
    const [display, thumbnail] = await Promise.all([
      sharp(data, { raw }).jpeg(JPEG_OPTIONS).toBuffer(),
      sharp(data, { raw })
        .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, FIT_INSIDE)
        .jpeg(JPEG_OPTIONS)
        .toBuffer(),
    ]);
    return { display, thumbnail };
  });
}

export function renderAvatar(jpeg: Uint8Array): Promise<Buffer> {
  return limitDecoding(async () => {
    const image = await openJpeg(jpeg);
    return image
      .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX)
      .jpeg(JPEG_OPTIONS)
      .toBuffer()
      .catch(throwInvalidImage);
  });
}
