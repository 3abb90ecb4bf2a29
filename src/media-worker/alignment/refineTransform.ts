import { RADIANS_PER_DEGREE } from '../../shared/constants/units';
import {
  composeTransforms,
  IDENTITY,
  invertTransform,
  type Point,
  type Similarity,
  transformPoint,
} from '../../shared/utils/similarity';
import type { Candidate } from './candidates';
import { FEATURE_CHANNEL_COUNT, type FeaturePair, warpFeatures } from './features';
import {
  createShiftSurface,
  forEachShift,
  interpolateScore,
  type ShiftSurface,
} from './shiftSurface';

const BLOCKS_PER_LONG_SIDE = 8;
const SEARCH_STEPS_PX = [1.5, 0.75, 0.35, 0.15];

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Block {
  /** Relative to the image centre. */
  center: Point;
  surface: ShiftSurface;
}

/** Correlates the reference inside `bounds` with the moving features shifted by `shift`. */
function correlateBlock({ reference, moving }: FeaturePair, bounds: Bounds, shift: Point): number {
  const { width, height, values: referenceValues } = reference;
  const movingValues = moving.values;
  const left = Math.max(bounds.left, shift.x);
  const right = Math.min(bounds.right, width + shift.x);
  const bottom = Math.min(bounds.bottom, height + shift.y);
  const offset = (shift.y * width + shift.x) * FEATURE_CHANNEL_COUNT;
  let sum = 0;
  for (let y = Math.max(bounds.top, shift.y); y < bottom; y++) {
    const end = (y * width + right) * FEATURE_CHANNEL_COUNT;
    for (let index = (y * width + left) * FEATURE_CHANNEL_COUNT; index < end; index += 4) {
      const movingIndex = index - offset;
      sum +=
        referenceValues[index]! * movingValues[movingIndex]! +
        referenceValues[index + 1]! * movingValues[movingIndex + 1]! +
        referenceValues[index + 2]! * movingValues[movingIndex + 2]! +
        referenceValues[index + 3]! * movingValues[movingIndex + 3]!;
    }
  }
  return sum;
}

function correlateBlocks(pair: FeaturePair, maxShiftPx: number): Block[] {
  const { width, height } = pair.reference;
  const side = Math.ceil(Math.max(width, height) / BLOCKS_PER_LONG_SIDE);
  const blocks: Block[] = [];
  for (let top = 0; top < height; top += side) {
    for (let left = 0; left < width; left += side) {
      const right = Math.min(width, left + side);
      const bottom = Math.min(height, top + side);
      const surface = createShiftSurface(maxShiftPx);
      forEachShift(surface, (x, y, index) => {
        surface.scores[index] = correlateBlock(pair, { left, top, right, bottom }, { x, y });
      });
      const center = { x: (left + right - width) / 2, y: (top + bottom - height) / 2 };
      blocks.push({ center, surface });
    }
  }
  return blocks;
}

/** A small `correction` only shifts each block, so its score is a sum of lookups. */
function scoreCorrection(blocks: Block[], correction: Similarity): Candidate {
  let score = 0;
  for (const { center, surface } of blocks) {
    const moved = transformPoint(correction, center);
    score += interpolateScore(surface, moved.x - center.x, moved.y - center.y);
  }
  return { transform: correction, score };
}

/** Returns the centre of the blocks that match, such as the foot of a lone tree against the sky. */
function findPivot(blocks: Block[]): Point {
  const sum = { x: 0, y: 0, weight: Number.EPSILON };
  for (const { center, surface } of blocks) {
    const weight = Math.max(0, interpolateScore(surface, 0, 0)) ** 2;
    sum.x += weight * center.x;
    sum.y += weight * center.y;
    sum.weight += weight;
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight };
}

/**
 * Returns the eight changes of one parameter that move a point at `radiusPx` by `stepPx`. They
 * scale and rotate about `pivot`, so that what matches already stays where it is.
 */
function listSteps(stepPx: number, radiusPx: number, pivot: Point): Similarity[] {
  const fromPivot = { ...IDENTITY, translateX: pivot.x, translateY: pivot.y };
  return [stepPx, -stepPx]
    .flatMap((distancePx) => [
      { ...IDENTITY, translateX: distancePx },
      { ...IDENTITY, translateY: distancePx },
      { ...IDENTITY, scale: 1 + distancePx / radiusPx },
      { ...IDENTITY, rotationDeg: distancePx / radiusPx / RADIANS_PER_DEGREE },
    ])
    .map((step) =>
      composeTransforms(fromPivot, composeTransforms(step, invertTransform(fromPivot))),
    );
}

/** A pattern search: takes the best step until none improves the score, then shrinks the steps. */
function searchCorrection(blocks: Block[], radiusPx: number): Candidate {
  const pivot = findPivot(blocks);
  let best = scoreCorrection(blocks, IDENTITY);
  for (const stepPx of SEARCH_STEPS_PX) {
    const steps = listSteps(stepPx, radiusPx, pivot);
    let start: Candidate;
    do {
      start = best;
      for (const step of steps) {
        const neighbor = scoreCorrection(blocks, composeTransforms(step, start.transform));
        best = neighbor.score > best.score ? neighbor : best;
      }
    } while (best !== start);
  }
  return best;
}

/** Improves a `transform` whose error is below `maxErrorPx`, to a fraction of a pixel. */
export function refineTransform(
  { reference, moving }: FeaturePair,
  transform: Similarity,
  maxErrorPx: number,
): Candidate {
  const blocks = correlateBlocks(
    { reference, moving: warpFeatures(moving, transform) },
    maxErrorPx,
  );
  const correction = searchCorrection(blocks, Math.max(reference.width, reference.height) / 2);
  return { transform: composeTransforms(correction.transform, transform), score: correction.score };
}
