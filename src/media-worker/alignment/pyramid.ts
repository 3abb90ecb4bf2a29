import { computeFeatures, type FeaturePair } from './features';
import { halveRaster, type Raster } from './raster';

/** The luminance of the two images at one resolution. */
export type LuminancePair = Record<keyof FeaturePair, Raster>;

/** The features at a half, a quarter and an eighth of the images' size. */
export interface Pyramid {
  fine: FeaturePair;
  medium: FeaturePair;
  coarse: FeaturePair;
}

function halvePair({ reference, moving }: LuminancePair): LuminancePair {
  return { reference: halveRaster(reference), moving: halveRaster(moving) };
}

export function computeFeaturePair({ reference, moving }: LuminancePair): FeaturePair {
  return { reference: computeFeatures(reference), moving: computeFeatures(moving) };
}

export function buildPyramid(images: LuminancePair): Pyramid {
  const half = halvePair(images);
  const quarter = halvePair(half);
  return {
    fine: computeFeaturePair(half),
    medium: computeFeaturePair(quarter),
    coarse: computeFeaturePair(halvePair(quarter)),
  };
}
