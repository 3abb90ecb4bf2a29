import { resizeTransform, type Similarity } from '../../shared/utils/similarity';
import { type Candidate, selectCandidates } from './candidates';
import { measureConfidence } from './confidence';
import type { FeaturePair } from './features';
import { type SearchGrid, searchGrid } from './gridSearch';
import { computeFeaturePair, type LuminancePair, type Pyramid } from './pyramid';
import { refineTransform } from './refineTransform';

// Half a step of either grid moves a corner by about one pixel of the level that it searches.
const QUICK_GRID: SearchGrid = {
  scale: { step: 1.055, stepCount: 5 },
  rotationDeg: { step: 3, stepCount: 4 },
  peakCount: 2,
};
const THOROUGH_GRID: SearchGrid = {
  scale: { step: 1.027, stepCount: 7 },
  rotationDeg: { step: 1.5, stepCount: 5 },
  // A horizon gives a whole row of peaks, which can all be above the true one.
  peakCount: 8,
};

/** How many candidates a level refines, and how far it may move each, in its own pixels. */
interface Refinement {
  maxCount: number;
  maxErrorPx: number;
}

const QUICK_MEDIUM: Refinement = { maxCount: 6, maxErrorPx: 3 };
const QUICK_FINE: Refinement = { maxCount: 3, maxErrorPx: 2 };
const THOROUGH_MEDIUM: Refinement = { maxCount: 20, maxErrorPx: 2 };
const THOROUGH_FINE: Refinement = { maxCount: 6, maxErrorPx: 2 };
const FULL_SIZE_MAX_ERROR_PX = 3;
/** The quick search drops a candidate with less than this share of the best score. */
const MIN_SCORE_SHARE = 0.8;

/** Maps the moving image onto the reference, about the image centre, in pixels. */
export interface Alignment extends Similarity {
  confidence: number;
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
  { maxCount, maxErrorPx }: Refinement,
): Candidate[] {
  return selectCandidates(candidates, level.reference, maxCount).map(({ transform }) =>
    refineTransform(level, transform, maxErrorPx),
  );
}

/** Refines the `results` of the medium level, and returns the best in full-size pixels. */
function selectAlignment(
  fine: FeaturePair,
  results: Candidate[],
  refinement: Refinement,
): Alignment {
  const fineResults = refineCandidates(fine, enlargeCandidates(results), refinement);
  const { transform } = fineResults.reduce((best, next) => (next.score > best.score ? next : best));
  return { ...resizeTransform(transform, 2), confidence: measureConfidence(fine, transform) };
}

/** Searches the coarse level, which is enough for most pairs. */
export function searchQuickly({ fine, medium, coarse }: Pyramid): Alignment {
  const candidates = enlargeCandidates(searchGrid(coarse, QUICK_GRID));
  const results = refineCandidates(medium, candidates, QUICK_MEDIUM);
  const bestScore = Math.max(...results.map(({ score }) => score));
  // `bestScore` can be negative.
  const minScore = Math.min(bestScore, MIN_SCORE_SHARE * bestScore);
  return selectAlignment(
    fine,
    results.filter(({ score }) => score >= minScore),
    QUICK_FINE,
  );
}

/** Searches the medium level. Between leaf and bare branch, only small details may match. */
export function searchThoroughly({ fine, medium }: Pyramid): Alignment {
  const results = refineCandidates(medium, searchGrid(medium, THOROUGH_GRID), THOROUGH_MEDIUM);
  return selectAlignment(fine, results, THOROUGH_FINE);
}

/**
 * Refines `alignment` on the full-size images and averages the two confidences. The search has not
 * seen these details, so a match that it picked by chance finds no support in them.
 */
export function verifyAlignment(images: LuminancePair, alignment: Alignment): Alignment {
  const features = computeFeaturePair(images);
  const { transform } = refineTransform(features, alignment, FULL_SIZE_MAX_ERROR_PX);
  const confidence = (alignment.confidence + measureConfidence(features, transform)) / 2;
  return { ...transform, confidence };
}
