import type { Coordinates } from '../types/geo';

/** At zoom `z` the world is `TILE_SIZE * 2 ** z` points wide, as in Google Maps. */
export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.051129;

/** A Web Mercator position. The world spans 0 to 1, eastwards and southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const sine = Math.sin((Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

/** Does not wrap the longitude: an `x` above 1 gives a longitude above 180. */
export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI;
  return { lat, lng: (x - 0.5) * 360 };
}
