import { buildPyramid } from './pyramid';
import type { Raster } from './raster';
import { type Alignment, searchQuickly, searchThoroughly, verifyAlignment } from './searchStages';

/** A match of this confidence needs no further stage. */
const CONCLUSIVE_CONFIDENCE = 5;
/** A match below this confidence is not worth verifying. */
const PLAUSIBLE_CONFIDENCE = 2;
/** After verification, two different trees with the same trunk and horizon reach about 3.3. */
const MIN_CONFIDENCE = 3.4;
const MIN_SIDE_PX = 64;

/** One luminance byte a pixel, row by row. */
export interface GrayscaleImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

function assertSameSize(reference: GrayscaleImage, moving: GrayscaleImage): void {
  const { width, height } = reference;
  if (moving.width !== width || moving.height !== height) {
    throw new RangeError(
      `moving is ${moving.width}×${moving.height}, but reference is ${width}×${height}`,
    );
  }
  for (const { pixels } of [reference, moving]) {
    if (pixels.length !== width * height) {
      throw new RangeError(`pixels has ${pixels.length} bytes, expected ${width * height}`);
    }
  }
}

function convertToRaster({ width, height, pixels }: GrayscaleImage): Raster {
  return { width, height, channelCount: 1, values: new Float32Array(pixels) };
}

/**
 * Finds the similarity transform that lines `moving` up with `reference`, or returns `null` if no
 * match is reliable. Both images have the same size, 512 px on the long side.
 */
export function estimateAlignment(
  reference: GrayscaleImage,
  moving: GrayscaleImage,
): Alignment | null {
  assertSameSize(reference, moving);
  if (Math.min(reference.width, reference.height) < MIN_SIDE_PX) {
    return null;
  }
  const images = { reference: convertToRaster(reference), moving: convertToRaster(moving) };
  const pyramid = buildPyramid(images);

  const quick = searchQuickly(pyramid);
  if (quick.confidence >= CONCLUSIVE_CONFIDENCE) {
    return quick;
  }
  const thorough = searchThoroughly(pyramid);
  const best = thorough.confidence > quick.confidence ? thorough : quick;
  if (best.confidence >= CONCLUSIVE_CONFIDENCE) {
    return best;
  }
  if (best.confidence < PLAUSIBLE_CONFIDENCE) {
    return null;
  }
  const verified = verifyAlignment(images, best);
  return verified.confidence >= MIN_CONFIDENCE ? verified : null;
}
