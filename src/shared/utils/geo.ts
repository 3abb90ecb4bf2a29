import { RADIANS_PER_DEGREE } from '@/shared/constants/units';

import type { Bounds, Coordinates } from '../types/geo';

export const EARTH_RADIUS_METERS = 6_371_009;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns bounds that contain the circle of `radiusMeters` around `center`. */
export function getBoundsAround(center: Coordinates, radiusMeters: number): Bounds {
  const latRadiusDeg = radiusMeters / METERS_PER_DEGREE;
  const south = Math.max(-90, center.lat - latRadiusDeg);
  const north = Math.min(90, center.lat + latRadiusDeg);
  const parallelScale = Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  const lngRadiusDeg = Math.min(180, latRadiusDeg / parallelScale);
  return { west: center.lng - lngRadiusDeg, south, east: center.lng + lngRadiusDeg, north };
}

/** Returns the equivalent of `lng` in [−180, 180). */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}
