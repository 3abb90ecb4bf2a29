// The offline map's camera on the UI thread. Worklets must be defined before their callers.
import type { MapCamera } from '@/lib/platform';
import type { Size } from '@/shared/types/size';
import { getWorldSize, projectCoordinates, TILE_SIZE } from '@/shared/utils/mercator';

import { createCamera, MAX_ZOOM, MIN_ZOOM, type ScreenOffset } from './viewport';

/**
 * A centre in world units, and the world units that one point covers. Interpolating these three
 * linearly keeps one point of the screen fixed, as a zoom should.
 */
export type ScaledCamera = Record<'x' | 'y' | 'unitsPerPoint', number>;

export function getZoom({ unitsPerPoint }: ScaledCamera): number {
  'worklet';
  // Rounding keeps a whole zoom from reading as just below it.
  return Math.round(-Math.log2(unitsPerPoint * TILE_SIZE) * 1e6) / 1e6;
}

function clampScale(unitsPerPoint: number, size: Size): number {
  'worklet';
  // The world must be wider than the viewport, because each tile is drawn only once.
  const minWorldSize = Math.max(getWorldSize(MIN_ZOOM), size.height, size.width + 2 * TILE_SIZE);
  return Math.max(1 / getWorldSize(MAX_ZOOM), Math.min(1 / minWorldSize, unitsPerPoint));
}

/** Keeps the zoom in range, and the viewport between the top and the bottom of the world. */
function clampCamera(camera: ScaledCamera, size: Size): ScaledCamera {
  'worklet';
  const unitsPerPoint = clampScale(camera.unitsPerPoint, size);
  const halfHeight = (size.height / 2) * unitsPerPoint;
  return {
    x: camera.x,
    y: Math.max(halfHeight, Math.min(1 - halfHeight, camera.y)),
    unitsPerPoint,
  };
}

/** Moves the map's content by `offset`. */
export function panCamera(camera: ScaledCamera, offset: ScreenOffset, size: Size): ScaledCamera {
  'worklet';
  const { x, y, unitsPerPoint } = camera;
  return clampCamera(
    { x: x - offset.x * unitsPerPoint, y: y - offset.y * unitsPerPoint, unitsPerPoint },
    size,
  );
}

/** Magnifies by `factor`, and keeps `focus`, measured from the top left corner, in place. */
export function zoomCamera(
  camera: ScaledCamera,
  factor: number,
  focus: ScreenOffset,
  size: Size,
): ScaledCamera {
  'worklet';
  const unitsPerPoint = clampScale(camera.unitsPerPoint / factor, size);
  const change = camera.unitsPerPoint - unitsPerPoint;
  const x = camera.x + (focus.x - size.width / 2) * change;
  const y = camera.y + (focus.y - size.height / 2) * change;
  return clampCamera({ x, y, unitsPerPoint }, size);
}

export function toScaledCamera(camera: MapCamera, size: Size): ScaledCamera {
  const unitsPerPoint = 1 / getWorldSize(camera.zoom);
  return clampCamera({ ...projectCoordinates(camera), unitsPerPoint }, size);
}

export function toMapCamera(camera: ScaledCamera): MapCamera {
  return createCamera(camera, getZoom(camera));
}
