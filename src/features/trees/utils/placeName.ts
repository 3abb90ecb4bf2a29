import { findNearestTown } from '@/features/gazetteer/core';
import type { Coordinates } from '@/shared/types/geo';

/** Returns the nearest town's name, or `''` without a location or a town in range. */
export function getDefaultPlaceName(location: Coordinates | null): string {
  return location === null ? '' : (findNearestTown(location) ?? '');
}

/** A `placeName` that differs from the default at `from` is the user's own, and is kept. */
export function getPlaceNameAfterMove(
  placeName: string,
  from: Coordinates | null,
  to: Coordinates,
): string {
  return placeName === getDefaultPlaceName(from) ? getDefaultPlaceName(to) : placeName;
}
