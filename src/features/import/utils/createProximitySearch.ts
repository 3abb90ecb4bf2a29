import { RADIANS_PER_DEGREE } from '@/shared/constants/units';
import type { Coordinates } from '@/shared/types/geo';
import { EARTH_RADIUS_METERS, getDistanceMeters } from '@/shared/utils/geo';

/** The cells are cubes in space, so the poles and the antimeridian need no special case. */
const CELL_METERS = 100;
const EARTH_RADIUS_CELLS = EARTH_RADIUS_METERS / CELL_METERS;
const CELLS_PER_AXIS = 2 * Math.ceil(EARTH_RADIUS_CELLS + 1);

/** Returns the position relative to the centre of the Earth, in cells. */
function toCellSpace({ lat, lng }: Coordinates): { x: number; y: number; z: number } {
  const parallelRadius = EARTH_RADIUS_CELLS * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadius * Math.cos(lng * RADIANS_PER_DEGREE),
    y: parallelRadius * Math.sin(lng * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_CELLS * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function getCellKey(cellX: number, cellY: number, cellZ: number): number {
  return (cellX * CELLS_PER_AXIS + cellY) * CELLS_PER_AXIS + cellZ;
}

/** Returns a function that lists the `points` within `radiusMeters` of a position. */
export function createProximitySearch<Point extends Coordinates>(
  points: Point[],
  radiusMeters: number,
): (center: Coordinates) => Point[] {
  const pointsByCell = new Map<number, Point[]>();
  for (const point of points) {
    const { x, y, z } = toCellSpace(point);
    const key = getCellKey(Math.floor(x), Math.floor(y), Math.floor(z));
    const cellPoints = pointsByCell.get(key) ?? [];
    cellPoints.push(point);
    pointsByCell.set(key, cellPoints);
  }

  const radius = radiusMeters / CELL_METERS;
  return (center) => {
    const { x, y, z } = toCellSpace(center);
    const candidates: Point[] = [];
    for (let cellX = Math.floor(x - radius); cellX <= x + radius; cellX += 1) {
      for (let cellY = Math.floor(y - radius); cellY <= y + radius; cellY += 1) {
        for (let cellZ = Math.floor(z - radius); cellZ <= z + radius; cellZ += 1) {
          const cellPoints = pointsByCell.get(getCellKey(cellX, cellY, cellZ));
          if (cellPoints !== undefined) {
            candidates.push(...cellPoints);
          }
        }
      }
    }
    return candidates.filter((point) => getDistanceMeters(center, point) <= radiusMeters);
  };
}
