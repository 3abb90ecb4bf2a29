import type { Tree } from '@/lib/db';

import type { Story } from '../types';

const GRID_CELLS_PER_DEGREE = 100;
const APPROXIMATE_RADIUS_METERS = 1_500;

function snapToGrid(degrees: number): number {
  return Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
}

/** Predicts the location that the server publishes, for a preview that works offline. */
export function getPreviewLocation(
  { lat, lng, placeName }: Pick<Tree, 'lat' | 'lng' | 'placeName'>,
  isExact: boolean,
): Story['location'] {
  if (isExact) {
    return { lat, lng, placeName, radiusMeters: null };
  }
  return {
    lat: snapToGrid(lat),
    lng: snapToGrid(lng),
    placeName: null,
    radiusMeters: APPROXIMATE_RADIUS_METERS,
  };
}
