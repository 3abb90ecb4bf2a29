import type { TreeRow } from '../../db/schema/trees.ts';
import type { StoryLocation } from './schemas.ts';

const GRID_CELLS_PER_DEGREE = 100;
const APPROXIMATE_RADIUS_METERS = 1500;

/** A fixed grid, unlike random noise, reveals nothing more to someone who asks many times. */
function snapToGrid(degrees: number): number {
  return Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
}

export function getPublicLocation({ lat, lng, placeName, exactLocation }: TreeRow): StoryLocation {
  if (exactLocation) return { lat, lng, radiusMeters: null, placeName };
  return {
    lat: snapToGrid(lat),
    lng: snapToGrid(lng),
    radiusMeters: APPROXIMATE_RADIUS_METERS,
    placeName: null,
  };
}
