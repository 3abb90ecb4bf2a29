import type { Similarity } from '../../shared/utils/similarity';
import { type FeaturePair, warpFeatures } from './features';
import { computeSpectra, correlateSpectra, createFft } from './fftCorrelation';
import { forEachShift, getScoreIndex } from './shiftSurface';

const PEAK_RADIUS_PX = 3;
const SIDELOBE_RADIUS_PX = 24;

/**
 * Returns how far the correlation at `transform` stands above the best shifted alternative, in
 * standard deviations of the alternatives. A bare horizon or a row of trunks scores low.
 */
export function measureConfidence(
  { reference, moving }: FeaturePair,
  transform: Similarity,
): number {
  const fft = createFft(reference);
  const surface = correlateSpectra(
    fft,
    computeSpectra(fft, reference),
    computeSpectra(fft, warpFeatures(moving, transform)),
    SIDELOBE_RADIUS_PX,
  );
  const sidelobes: number[] = [];
  forEachShift(surface, (x, y, index) => {
    if (Math.hypot(x, y) > PEAK_RADIUS_PX) {
      sidelobes.push(surface.scores[index]!);
    }
  });

  const mean = sidelobes.reduce((sum, score) => sum + score) / sidelobes.length;
  const variance =
    sidelobes.reduce((sum, score) => sum + (score - mean) ** 2, 0) / sidelobes.length;
  const margin = surface.scores[getScoreIndex(surface, 0, 0)]! - Math.max(...sidelobes);
  return variance === 0 ? 0 : margin / Math.sqrt(variance);
}
