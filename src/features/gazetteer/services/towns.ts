import type { Bounds, Coordinates } from '@/shared/types/geo';
import { getBoundsAround, getDistanceMeters } from '@/shared/utils/geo';

import {
  decodeCell,
  listCellKeys,
  type Town,
  TOWN_TIERS,
  type TownCells,
} from '../utils/townCells';

const MAX_TOWN_DISTANCE_METERS = 30_000;

const decodedCells = new Map<string, Town[]>();

function readCell(key: string): Town[] {
  let towns = decodedCells.get(key);
  if (towns === undefined) {
    // A require call, unlike an import, keeps the file out of the app's startup.
    const cell = (require('@assets/map/towns.json') as TownCells)[key];
    towns = cell === undefined ? [] : decodeCell(cell);
    decodedCells.set(key, towns);
  }
  return towns;
}

function isInBounds({ lat, lng }: Coordinates, { west, south, east, north }: Bounds): boolean {
  return lat >= south && lat <= north && (((lng - west) % 360) + 360) % 360 <= east - west;
}

/** Returns the towns in `bounds` that have a label at `zoom`. */
export function listTowns(bounds: Bounds, zoom: number): Town[] {
  return TOWN_TIERS.filter((tier) => tier.minLabelZoom <= zoom)
    .flatMap((tier) => listCellKeys(tier, bounds))
    .flatMap((key) =>
      readCell(key).filter((town) => town.labelZoom <= zoom && isInBounds(town, bounds)),
    );
}

/** Returns the name of the nearest town within 30 km, or `null` if there is none. */
export function findNearestTown(coordinates: Coordinates): string | null {
  let nearestName: string | null = null;
  let nearestDistanceMeters = MAX_TOWN_DISTANCE_METERS;
  for (const town of listTowns(getBoundsAround(coordinates, MAX_TOWN_DISTANCE_METERS), Infinity)) {
    const distanceMeters = getDistanceMeters(coordinates, town);
    if (distanceMeters <= nearestDistanceMeters) {
      nearestName = town.name;
      nearestDistanceMeters = distanceMeters;
    }
  }
  return nearestName;
}
