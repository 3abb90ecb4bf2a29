import { resizeTransform, type Similarity } from '../../shared/utils/similarity';
import { type Candidate, selectCandidates } from './candidates';
import { measureConfidence } from './confidence';
import { computeFeatures, type FeaturePair } from './features';
import { type SearchGrid, searchGrid } from './gridSearch';
import { halveRaster, type Raster } from './raster';
import { refineTransform } from './refineTransform';

const MEDIUM_CANDIDATE_COUNT = 6;
const FINE_CANDIDATE_COUNT = 2;
/** Unrelated photos, and wrong matches of related ones, reach about 3. */
const MIN_CONFIDENCE = 3.5;
/** A quick match below this confidence may be a near miss, so the thorough search runs too. */
const CONCLUSIVE_CONFIDENCE = 5;
const MIN_SIDE_PX = 64;

// Half a step of either grid moves a corner by about one pixel of the level that it searches.
const QUICK_GRID: SearchGrid = {
  scale: { step: 1.055, stepCount: 5 },
  rotationDeg: { step: 3, stepCount: 4 },
};
const THOROUGH_GRID: SearchGrid = {
  scale: { step: 1.027, stepCount: 7 },
  rotationDeg: { step: 1.5, stepCount: 5 },
};

/** One luminance byte a pixel, row by row. */
export interface GrayscaleImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Maps the moving image onto the reference, about the image centre, in pixels. */
export interface Alignment extends Similarity {
  confidence: number;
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

/** Returns the features at a half, a quarter and an eighth of the image's size. */
function buildPyramid({ width, height, pixels }: GrayscaleImage): [Raster, Raster, Raster] {
  const half = halveRaster({ width, height, channelCount: 1, values: new Float32Array(pixels) });
  const quarter = halveRaster(half);
  return [computeFeatures(half), computeFeatures(quarter), computeFeatures(halveRaster(quarter))];
}

/** Converts `candidates` to the pixels of the next larger level. */
function enlargeCandidates(candidates: Candidate[]): Candidate[] {
  return candidates.map(({ transform, score }) => ({
    transform: resizeTransform(transform, 2),
    score,
  }));
}

function refineCandidates(
  level: FeaturePair,
  candidates: Candidate[],
  maxCount: number,
): Candidate[] {
  return selectCandidates(candidates, level.reference, maxCount).map(({ transform }) =>
    refineTransform(level, transform),
  );
}

/** Narrows `candidates`, in the pixels of `medium`, down to one full-size alignment. */
function findBestAlignment(
  medium: FeaturePair,
  fine: FeaturePair,
  candidates: Candidate[],
): Alignment {
  const mediumResults = refineCandidates(medium, candidates, MEDIUM_CANDIDATE_COUNT);
  const fineResults = refineCandidates(
    fine,
    enlargeCandidates(mediumResults),
    FINE_CANDIDATE_COUNT,
  );
  const { transform } = fineResults.reduce((best, next) => (next.score > best.score ? next : best));
  return { ...resizeTransform(transform, 2), confidence: measureConfidence(fine, transform) };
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
  const [fineReference, mediumReference, coarseReference] = buildPyramid(reference);
  const [fineMoving, mediumMoving, coarseMoving] = buildPyramid(moving);
  const fine = { reference: fineReference, moving: fineMoving };
  const medium = { reference: mediumReference, moving: mediumMoving };
  const coarse = { reference: coarseReference, moving: coarseMoving };

  const quick = findBestAlignment(medium, fine, enlargeCandidates(searchGrid(coarse, QUICK_GRID)));
  if (quick.confidence >= CONCLUSIVE_CONFIDENCE) {
    return quick;
  }
  // Between leaf and bare branch, only details that the coarse level lacks may be left to match.
  const thorough = findBestAlignment(medium, fine, searchGrid(medium, THOROUGH_GRID));
  const best = thorough.confidence > quick.confidence ? thorough : quick;
  return best.confidence >= MIN_CONFIDENCE ? best : null;
}
