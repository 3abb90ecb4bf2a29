import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../../http/errors.ts';

export const MAX_PHOTO_BYTES = 50 * 1024 * 1024;

/** The long edge of each resized variant. */
export const VARIANT_SIZES_PX = { thumbnail: 512, medium: 1280, display: 2048 };

const MAX_MEGAPIXELS = 250;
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

/** Decodes `jpeg` once, at display size, and encodes every variant from those pixels. */
export function renderVariants(
  jpeg: Uint8Array,
): Promise<Record<keyof typeof VARIANT_SIZES_PX, Buffer>> {
  return limitDecoding(async () => {
    const image = await openJpeg(jpeg);
    const { data, info } = await image
      .resize(VARIANT_SIZES_PX.display, VARIANT_SIZES_PX.display, FIT_INSIDE)
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(throwInvalidImage);

    const raw = { width: info.width, height: info.height, channels: info.channels };
    const encodeJpeg = (sizePx: number): Promise<Buffer> =>
      sharp(data, { raw }).resize(sizePx, sizePx, FIT_INSIDE).jpeg(JPEG_OPTIONS).toBuffer();
    const [display, medium, thumbnail] = await Promise.all([
      encodeJpeg(VARIANT_SIZES_PX.display),
      encodeJpeg(VARIANT_SIZES_PX.medium),
      encodeJpeg(VARIANT_SIZES_PX.thumbnail),
    ]);
    return { display, medium, thumbnail };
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
