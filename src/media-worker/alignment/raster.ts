import type { Size } from '../../shared/types/size';

/** A row-major image with `channelCount` interleaved values a pixel. */
export interface Raster extends Size {
  channelCount: number;
  values: Float32Array;
}

export function createRaster({ width, height }: Size, channelCount: number): Raster {
  return { width, height, channelCount, values: new Float32Array(width * height * channelCount) };
}

/** Halves both sides of a one-channel raster by averaging. */
export function halveRaster({ width, height, values }: Raster): Raster {
  const half = createRaster({ width: width >> 1, height: height >> 1 }, 1);
  for (let y = 0; y < half.height; y++) {
    for (let x = 0; x < half.width; x++) {
      const top = 2 * (y * width + x);
      const bottom = top + width;
      half.values[y * half.width + x] =
        (values[top]! + values[top + 1]! + values[bottom]! + values[bottom + 1]!) / 4;
    }
  }
  return half;
}

/** Convolves the rows of a one-channel raster, repeating the edge pixels, and transposes it. */
function convolveRowsAndTranspose({ width, height, values }: Raster, kernel: Float64Array): Raster {
  const result = new Float32Array(values.length);
  const radius = kernel.length >> 1;
  const paddedRow = new Float32Array(width + 2 * radius);
  for (let y = 0; y < height; y++) {
    const row = values.subarray(y * width, (y + 1) * width);
    paddedRow.fill(row[0]!, 0, radius).fill(row[width - 1]!, radius + width);
    paddedRow.set(row, radius);
    for (let x = 0; x < width; x++) {
      const center = x + radius;
      let sum = kernel[radius]! * paddedRow[center]!;
      for (let tap = 1; tap <= radius; tap++) {
        sum += kernel[radius + tap]! * (paddedRow[center - tap]! + paddedRow[center + tap]!);
      }
      result[x * height + y] = sum;
    }
  }
  return { width: height, height: width, channelCount: 1, values: result };
}

/** Blurs a one-channel raster. */
export function applyGaussianBlur(source: Raster, sigmaPx: number): Raster {
  const radius = Math.round(2 * sigmaPx);
  const weights = Float64Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigmaPx ** 2)),
  );
  const total = weights.reduce((sum, weight) => sum + weight);
  const kernel = weights.map((weight) => weight / total);
  return convolveRowsAndTranspose(convolveRowsAndTranspose(source, kernel), kernel);
}

/** Averages `sidePx` neighbours in each row with a running sum, and transposes the raster. */
function averageRowsAndTranspose(source: Raster, sidePx: number): Raster {
  const { width, height, channelCount, values } = source;
  const result = new Float32Array(values.length);
  const radius = sidePx >> 1;
  for (let y = 0; y < height; y++) {
    for (let channel = 0; channel < channelCount; channel++) {
      const rowStart = y * width * channelCount + channel;
      let sum = 0;
      for (let x = -radius; x < width; x++) {
        if (x + radius < width) {
          sum += values[rowStart + (x + radius) * channelCount]!;
        }
        if (x > radius) {
          sum -= values[rowStart + (x - radius - 1) * channelCount]!;
        }
        if (x >= 0) {
          const count = Math.min(width - 1, x + radius) - Math.max(0, x - radius) + 1;
          result[(x * height + y) * channelCount + channel] = sum / count;
        }
      }
    }
  }
  return { width: height, height: width, channelCount, values: result };
}

export function applyBoxBlur(source: Raster, sidePx: number): Raster {
  return averageRowsAndTranspose(averageRowsAndTranspose(source, sidePx), sidePx);
}
