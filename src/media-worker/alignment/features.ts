import { RADIANS_PER_DEGREE } from '../../shared/constants/units';
import { invertTransform, type Similarity, transformPoint } from '../../shared/utils/similarity';
import { applyBoxBlur, applyGaussianBlur, createRaster, type Raster } from './raster';

/** Two complex numbers a pixel: the gradient, and the gradient with its angle doubled. */
export const FEATURE_CHANNEL_COUNT = 4;

const DENOISE_SIGMA_PX = 0.4;
const CONTRAST_SIGMA_PX = 1.5;
/** In luminance levels. Keeps the noise in a flat sky from counting as texture. */
const CONTRAST_FLOOR = 1;
const LOCAL_MEAN_SIDE_PX = 11;

/** The features of the two images at one resolution. */
export interface FeaturePair {
  reference: Raster;
  moving: Raster;
}

/** Returns the x and y derivatives as two channels. The border pixels stay zero. */
function computeGradient({ width, height, values }: Raster): Raster {
  const gradient = createRaster({ width, height }, 2);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const pixel = y * width + x;
      gradient.values[2 * pixel] = (values[pixel + 1]! - values[pixel - 1]!) / 2;
      gradient.values[2 * pixel + 1] = (values[pixel + width]! - values[pixel - width]!) / 2;
    }
  }
  return gradient;
}

function computeLocalMeanSquare(gradient: Raster): Raster {
  const squares = createRaster(gradient, 1);
  for (let pixel = 0; pixel < squares.values.length; pixel++) {
    squares.values[pixel] = gradient.values[2 * pixel]! ** 2 + gradient.values[2 * pixel + 1]! ** 2;
  }
  return applyGaussianBlur(squares, CONTRAST_SIGMA_PX);
}

/** Removes what a whole region shares, such as the vertical edges of any forest. */
function subtractLocalMean({ values, ...shape }: Raster): void {
  const mean = applyBoxBlur({ values, ...shape }, LOCAL_MEAN_SIDE_PX).values;
  for (let index = 0; index < values.length; index++) {
    values[index]! -= mean[index]!;
  }
}

/**
 * Describes each pixel by the direction of its edge. Dividing by the local contrast removes the
 * lighting, and the doubled angle survives a contrast reversal, such as a trunk against snow.
 */
export function computeFeatures(luminance: Raster): Raster {
  const gradient = computeGradient(applyGaussianBlur(luminance, DENOISE_SIGMA_PX));
  const meanSquares = computeLocalMeanSquare(gradient).values;
  const features = createRaster(luminance, FEATURE_CHANNEL_COUNT);
  for (let pixel = 0; pixel < meanSquares.length; pixel++) {
    const contrast = Math.sqrt(meanSquares[pixel]! + CONTRAST_FLOOR ** 2);
    const real = gradient.values[2 * pixel]! / contrast;
    const imag = gradient.values[2 * pixel + 1]! / contrast;
    const magnitude = Math.sqrt(real * real + imag * imag) || 1;
    const offset = pixel * FEATURE_CHANNEL_COUNT;
    features.values[offset] = real;
    features.values[offset + 1] = imag;
    features.values[offset + 2] = (real * real - imag * imag) / magnitude;
    features.values[offset + 3] = (2 * real * imag) / magnitude;
  }
  subtractLocalMean(features);
  return features;
}

/** Returns the value at a fractional position to the right of and below `values[index]`. */
function interpolateBilinear(
  values: Float32Array,
  index: number,
  rowLength: number,
  fractionX: number,
  fractionY: number,
): number {
  const topLeft = values[index]!;
  const bottomLeft = values[index + rowLength]!;
  const top = topLeft + fractionX * (values[index + FEATURE_CHANNEL_COUNT]! - topLeft);
  const bottom =
    bottomLeft + fractionX * (values[index + rowLength + FEATURE_CHANNEL_COUNT]! - bottomLeft);
  return top + fractionY * (bottom - top);
}

/** Returns the features of the transformed image. Pixels that it does not cover are zero. */
export function warpFeatures(features: Raster, transform: Similarity): Raster {
  const { width, height, values } = features;
  const result = createRaster(features, FEATURE_CHANNEL_COUNT);
  const warped = result.values;
  const rowLength = width * FEATURE_CHANNEL_COUNT;
  const inverse = invertTransform(transform);
  const center = { x: (width - 1) / 2, y: (height - 1) / 2 };
  const origin = transformPoint(inverse, { x: -center.x, y: -center.y });
  const step = transformPoint({ ...inverse, translateX: 0, translateY: 0 }, { x: 1, y: 0 });
  const angleRad = transform.rotationDeg * RADIANS_PER_DEGREE;
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  const [doubledCos, doubledSin] = [Math.cos(2 * angleRad), Math.sin(2 * angleRad)];

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceX = center.x + origin.x + x * step.x - y * step.y;
      const sourceY = center.y + origin.y + x * step.y + y * step.x;
      if (sourceX < 0 || sourceY < 0 || sourceX >= width - 1 || sourceY >= height - 1) {
        continue;
      }
      const column = sourceX | 0;
      const row = sourceY | 0;
      const fractionX = sourceX - column;
      const fractionY = sourceY - row;
      const source = row * rowLength + column * FEATURE_CHANNEL_COUNT;
      const real = interpolateBilinear(values, source, rowLength, fractionX, fractionY);
      const imag = interpolateBilinear(values, source + 1, rowLength, fractionX, fractionY);
      const doubledReal = interpolateBilinear(values, source + 2, rowLength, fractionX, fractionY);
      const doubledImag = interpolateBilinear(values, source + 3, rowLength, fractionX, fractionY);

      // The edges turn with the image.
      const target = y * rowLength + x * FEATURE_CHANNEL_COUNT;
      warped[target] = real * cos - imag * sin;
      warped[target + 1] = real * sin + imag * cos;
      warped[target + 2] = doubledReal * doubledCos - doubledImag * doubledSin;
      warped[target + 3] = doubledReal * doubledSin + doubledImag * doubledCos;
    }
  }
  return result;
}
