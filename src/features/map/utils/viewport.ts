import type { MapCamera } from '@/lib/platform';
import type { Bounds, Coordinates } from '@/shared/types/geo';
import type { Size } from '@/shared/types/size';
import { wrapLongitude } from '@/shared/utils/geo';
import {
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
  type WorldPoint,
} from '@/shared/utils/mercator';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
/** Far enough out to show the neighbouring towns. */
export const REGION_ZOOM = 11;
export const WORLD_CAMERA: MapCamera = { lat: 25, lng: 0, zoom: MIN_ZOOM };

/** Things this many points outside the viewport are mounted, so that a pan reveals no gap. */
const OVERSCAN = 144;
/** The part of the map that a fit fills, which leaves room for the pins and the controls. */
const FITTED_FRACTION = { width: 0.56, height: 0.46 };

export interface Viewport {
  camera: MapCamera;
  size: Size;
}

export interface ScreenOffset {
  x: number;
  y: number;
}

/** Returns the shortest signed distance from `fromX` to `toX` around the world, in [−0.5, 0.5]. */
export function getWrappedDeltaX(fromX: number, toX: number): number {
  'worklet';
  return toX - fromX - Math.round(toX - fromX);
}

/** Returns a function from a world position to its offset from the viewport's centre, in points. */
export function createScreenProjection(camera: MapCamera): (point: WorldPoint) => ScreenOffset {
  const center = projectCoordinates(camera);
  const worldSize = getWorldSize(camera.zoom);
  return ({ x, y }) => ({
    x: getWrappedDeltaX(center.x, x) * worldSize,
    y: (y - center.y) * worldSize,
  });
}

/** Returns half the width and half the height of the viewport with its overscan, in world units. */
export function getMountedExtent({ camera, size }: Viewport): WorldPoint {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (size.width / 2 + OVERSCAN) / worldSize,
    y: (size.height / 2 + OVERSCAN) / worldSize,
  };
}

export function getMountedBounds(viewport: Viewport): Bounds {
  const center = projectCoordinates(viewport.camera);
  const extent = getMountedExtent(viewport);
  const northWest = unprojectPoint({ x: center.x - extent.x, y: center.y - extent.y });
  const southEast = unprojectPoint({ x: center.x + extent.x, y: center.y + extent.y });
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

export function createCamera(center: WorldPoint, zoom: number): MapCamera {
  const { lat, lng } = unprojectPoint(center);
  return { lat, lng: wrapLongitude(lng), zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)) };
}

/**
 * Returns the closest camera, up to `maxZoom`, that shows all `positions` on a map of `size`.
 * Longitudes count the short way from the first position, so a fit can span the antimeridian.
 */
export function fitCamera(positions: Coordinates[], size: Size, maxZoom: number): MapCamera {
  const points = positions.map(projectCoordinates);
  const [origin] = points;
  if (origin === undefined) {
    return WORLD_CAMERA;
  }
  const xs = points.map(({ x }) => origin.x + getWrappedDeltaX(origin.x, x));
  const ys = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const worldSize = Math.min(
    (size.width * FITTED_FRACTION.width) / (right - left),
    (size.height * FITTED_FRACTION.height) / (bottom - top),
  );
  const zoom = Math.min(maxZoom, Math.log2(worldSize / getWorldSize(0)));
  return createCamera({ x: (left + right) / 2, y: (top + bottom) / 2 }, zoom);
}
