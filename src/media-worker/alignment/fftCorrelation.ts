import FFT from 'fft.js';

import type { Raster } from './raster';
import { createShiftSurface, getScoreIndex, type ShiftSurface } from './shiftSurface';

/** The 2D spectra of the two complex feature maps, column by column. */
export interface FeatureSpectra {
  gradient: Float64Array;
  doubledAngle: Float64Array;
}

/** Returns the smallest square transform that holds `features`. */
export function createFft({ width, height }: Raster): FFT {
  return new FFT(2 ** Math.ceil(Math.log2(Math.max(width, height))));
}

function getLine(fft: FFT, grid: Float64Array, index: number): Float64Array {
  return grid.subarray(2 * index * fft.size, 2 * (index + 1) * fft.size);
}

/** Returns the spectrum of the complex number that starts at `channel` of each pixel. */
function computeSpectrum(fft: FFT, features: Raster, channel: number): Float64Array {
  const { width, height, channelCount, values } = features;
  const { size } = fft;
  const grid = new Float64Array(2 * size * size);
  const input = new Float64Array(2 * size);
  const output = new Float64Array(2 * size);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const source = (y * width + x) * channelCount + channel;
      input[2 * x] = values[source]!;
      input[2 * x + 1] = values[source + 1]!;
    }
    fft.transform(output, input);
    for (let x = 0; x < size; x++) {
      grid[2 * (x * size + y)] = output[2 * x]!;
      grid[2 * (x * size + y) + 1] = output[2 * x + 1]!;
    }
  }
  for (let x = 0; x < size; x++) {
    const column = getLine(fft, grid, x);
    input.set(column);
    fft.transform(column, input);
  }
  return grid;
}

export function computeSpectra(fft: FFT, features: Raster): FeatureSpectra {
  return {
    gradient: computeSpectrum(fft, features, 0),
    doubledAngle: computeSpectrum(fft, features, 2),
  };
}

/** Fills `line` with conj(reference) · moving from index `start` on, summed over both maps. */
function computeCrossSpectrum(
  line: Float64Array,
  { gradient: referenceGradient, doubledAngle: referenceDoubled }: FeatureSpectra,
  { gradient: movingGradient, doubledAngle: movingDoubled }: FeatureSpectra,
  start: number,
): void {
  for (let index = 0; index < line.length; index += 2) {
    const real = start + index;
    const imag = real + 1;
    line[index] =
      referenceGradient[real]! * movingGradient[real]! +
      referenceGradient[imag]! * movingGradient[imag]! +
      referenceDoubled[real]! * movingDoubled[real]! +
      referenceDoubled[imag]! * movingDoubled[imag]!;
    line[index + 1] =
      referenceGradient[real]! * movingGradient[imag]! -
      referenceGradient[imag]! * movingGradient[real]! +
      referenceDoubled[real]! * movingDoubled[imag]! -
      referenceDoubled[imag]! * movingDoubled[real]!;
  }
}

/**
 * Correlates two images at all shifts up to `radius`. The correlation is circular, which adds a
 * little noise to large shifts. A forward transform of the conjugate serves as the inverse one.
 */
export function correlateSpectra(
  fft: FFT,
  reference: FeatureSpectra,
  moving: FeatureSpectra,
  radius: number,
): ShiftSurface {
  const { size } = fft;
  const input = new Float64Array(2 * size);
  const output = new Float64Array(2 * size);
  const rows = new Float64Array(2 * size * (2 * radius + 1));
  for (let x = 0; x < size; x++) {
    computeCrossSpectrum(input, reference, moving, 2 * x * size);
    fft.transform(output, input);
    for (let y = -radius; y <= radius; y++) {
      const source = 2 * (y < 0 ? y + size : y);
      const target = 2 * ((y + radius) * size + x);
      rows[target] = output[source]!;
      rows[target + 1] = output[source + 1]!;
    }
  }

  const surface = createShiftSurface(radius);
  for (let y = -radius; y <= radius; y++) {
    fft.transform(output, getLine(fft, rows, y + radius));
    for (let x = -radius; x <= radius; x++) {
      surface.scores[getScoreIndex(surface, x, y)] = output[2 * (x < 0 ? x + size : x)]!;
    }
  }
  return surface;
}
