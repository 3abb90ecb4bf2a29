import { composeTransforms, IDENTITY, invertTransform } from '../../shared/utils/similarity';
import type { Candidate } from './candidates';
import { type FeaturePair, warpFeatures } from './features';
import { computeSpectra, correlateSpectra, createFft } from './fftCorrelation';
import { findPeaks } from './shiftSurface';

/** As a fraction of the long side. */
const MAX_SHIFT = 0.25;
/** People aim for the same shot, so a match at the limit of one parameter loses this share. */
const LIMIT_PENALTY = 0.06;

/** The scales and rotations to try: `stepCount` steps to each side of the identity. */
export interface SearchGrid {
  scale: { step: number; stepCount: number };
  rotationDeg: { step: number; stepCount: number };
  /** The shifts to keep for each scale and rotation. */
  peakCount: number;
}

function listSteps(stepCount: number): number[] {
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => index - stepCount);
}

/** Each of `offsets` is a parameter as a fraction of its limit. */
function getPriorWeight(offsets: number[]): number {
  return 1 - LIMIT_PENALTY * Math.hypot(...offsets) ** 2;
}

/** Returns the best shifts for each scale and rotation of `grid`. */
export function searchGrid({ reference, moving }: FeaturePair, grid: SearchGrid): Candidate[] {
  const maxShiftPx = Math.round(MAX_SHIFT * Math.max(reference.width, reference.height));
  const fft = createFft(reference);
  // Rotating one image and scaling the other needs a spectrum for each value, not for each pair.
  const rotations = listSteps(grid.rotationDeg.stepCount).map((step) => {
    const rotation = { ...IDENTITY, rotationDeg: step * grid.rotationDeg.step };
    const spectra = computeSpectra(fft, warpFeatures(reference, invertTransform(rotation)));
    return { rotation, spectra, rotationOffset: step / grid.rotationDeg.stepCount };
  });

  return listSteps(grid.scale.stepCount).flatMap((step) => {
    const scaling = { ...IDENTITY, scale: grid.scale.step ** step };
    const scaleOffset = step / grid.scale.stepCount;
    const movingSpectra = computeSpectra(fft, warpFeatures(moving, scaling));
    return rotations.flatMap(({ rotation, spectra, rotationOffset }) => {
      const surface = correlateSpectra(fft, spectra, movingSpectra, maxShiftPx);
      return findPeaks(surface, grid.peakCount).map(({ x, y, score }) => ({
        transform: composeTransforms(rotation, { ...scaling, translateX: x, translateY: y }),
        score:
          score * getPriorWeight([x / maxShiftPx, y / maxShiftPx, rotationOffset, scaleOffset]),
      }));
    });
  });
}
