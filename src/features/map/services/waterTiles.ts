import { projectCoordinates } from '@/shared/utils/mercator';

import {
  getTileKey,
  INLAND_PATH,
  type LandTiles,
  STORED_TILE_ZOOMS,
  TILE_EXTENT,
  type TileAddress,
} from '../utils/landTiles';
import { getMountedExtent, type Viewport } from '../utils/viewport';

/** The coastline is accurate to about 2 km. Closer in, it would put trees on the shore in the sea. */
export const WATER_FADE_ZOOMS = { start: 11, end: 12.5 };

/** An outline around a whole stored tile. Filled by the even-odd rule, it turns land into water. */
const SURROUNDING_PATH = `M${-TILE_EXTENT} ${-TILE_EXTENT}H${2 * TILE_EXTENT}V${2 * TILE_EXTENT}H${-TILE_EXTENT}z`;

export type TileWater =
  { kind: 'sea' | 'inland' } | { kind: 'coast'; path: string; viewBox: string };

export function getTileWater({ zoom, column, row }: TileAddress): TileWater {
  const storedZoom = Math.max(...STORED_TILE_ZOOMS.filter((candidate) => candidate <= zoom));
  const partCount = 2 ** (zoom - storedZoom);
  const key = getTileKey({
    zoom: storedZoom,
    column: Math.floor(column / partCount),
    row: Math.floor(row / partCount),
  });
  // A require call, unlike an import, keeps the file out of the app's startup.
  const landPath = (require('@assets/map/land.json') as LandTiles)[key];
  if (landPath === undefined) {
    return { kind: 'sea' };
  }
  if (landPath === INLAND_PATH) {
    return { kind: 'inland' };
  }
  const side = TILE_EXTENT / partCount;
  const viewBox = [(column % partCount) * side, (row % partCount) * side, side, side].join(' ');
  return { kind: 'coast', path: SURROUNDING_PATH + landPath, viewBox };
}

/** Returns the tiles around `viewport` that may show water. */
export function listWaterTiles(viewport: Viewport): TileAddress[] {
  if (viewport.camera.zoom >= WATER_FADE_ZOOMS.end) {
    return [];
  }
  const zoom = Math.round(viewport.camera.zoom);
  const tileCount = 2 ** zoom;
  const center = projectCoordinates(viewport.camera);
  const extent = getMountedExtent(viewport);
  const firstColumn = Math.floor((center.x - extent.x) * tileCount);
  const lastColumn = Math.min((center.x + extent.x) * tileCount, firstColumn + tileCount - 1);
  const firstRow = Math.max(0, Math.floor((center.y - extent.y) * tileCount));
  const lastRow = Math.min(tileCount - 1, (center.y + extent.y) * tileCount);

  const tiles: TileAddress[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      tiles.push({ zoom, column: (column + tileCount) % tileCount, row });
    }
  }
  return tiles.filter((tile) => getTileWater(tile).kind !== 'inland');
}
