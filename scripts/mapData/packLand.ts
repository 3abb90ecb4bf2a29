import { readFileSync } from 'node:fs';

import { geoIdentity, geoMercator, geoStream, type GeoStreamWrapper } from 'd3-geo';
import { feature } from 'topojson-client';

import {
  getTileKey,
  INLAND_PATH,
  type LandTiles,
  STORED_TILE_ZOOMS,
  TILE_EXTENT,
  type TileAddress,
} from '../../src/features/map/utils/landTiles';

type Ring = [x: number, y: number][];
type Geometry = Parameters<typeof geoStream>[0];

const MAX_ZOOM = Math.max(...STORED_TILE_ZOOMS);
const WORLD_EXTENT = TILE_EXTENT * 2 ** MAX_ZOOM;
/** Land reaches this far past a tile's edge, in path units, so that no seam shows. */
const TILE_BUFFER = 8;
/** Below the last zoom, closer points are dropped. In path units. */
const MIN_POINT_DISTANCE = 6;

function transformRings(geometry: Geometry, transform: GeoStreamWrapper): Ring[] {
  const rings: Ring[] = [];
  const ignoreEvent = (): void => undefined;
  geoStream(
    geometry,
    transform.stream({
      lineStart: () => rings.push([]),
      point: (x, y) => rings.at(-1)?.push([x, y]),
      lineEnd: ignoreEvent,
      polygonStart: ignoreEvent,
      polygonEnd: ignoreEvent,
    }),
  );
  return rings;
}

function projectLand(): Ring[] {
  const topology = JSON.parse(readFileSync(require.resolve('world-atlas/land-50m.json'), 'utf8'));
  const projection = geoMercator()
    .scale(WORLD_EXTENT / (2 * Math.PI))
    .translate([WORLD_EXTENT / 2, WORLD_EXTENT / 2])
    .precision(0);
  return transformRings(feature(topology, topology.objects.land), projection);
}

function clipRings(rings: Ring[], { zoom, column, row }: TileAddress): Ring[] {
  const side = WORLD_EXTENT / 2 ** zoom;
  const buffer = (TILE_BUFFER * side) / TILE_EXTENT;
  const clip = geoIdentity().clipExtent([
    [column * side - buffer, row * side - buffer],
    [(column + 1) * side + buffer, (row + 1) * side + buffer],
  ]);
  const coordinates = rings.map((ring) => [...ring, ...ring.slice(0, 1)]);
  return transformRings({ type: 'Polygon', coordinates }, clip);
}

function isOutsideTile(value: number): boolean {
  return value < 0 || value > TILE_EXTENT;
}

/** Converts `ring` to whole path units of the tile, without points that add no detail. */
function simplifyRing(ring: Ring, { zoom, column, row }: TileAddress): Ring {
  const scale = 2 ** (zoom - MAX_ZOOM);
  const minDistance = zoom === MAX_ZOOM ? 1 : MIN_POINT_DISTANCE;
  const points: Ring = [];
  for (const [worldX, worldY] of ring) {
    const x = Math.round(worldX * scale) - column * TILE_EXTENT;
    const y = Math.round(worldY * scale) - row * TILE_EXTENT;
    const [lastX, lastY] = points.at(-1) ?? [Infinity, Infinity];
    if (Math.hypot(x - lastX, y - lastY) >= minDistance || [x, y].some(isOutsideTile)) {
      points.push([x, y]);
    }
  }
  return points;
}

function encodeRing(ring: Ring): string {
  const steps = ring.map(([x, y], index) => {
    const [previousX, previousY] = ring[index - 1] ?? [0, 0];
    return `${x - previousX} ${y - previousY}`;
  });
  return `M${steps[0]}l${steps.slice(1).join(' ').replaceAll(' -', '-')}z`;
}

function encodeTile(rings: Ring[], address: TileAddress): string {
  const tileRings = rings
    .map((ring) => simplifyRing(ring, address))
    .filter((ring) => ring.length > 2);
  const points = tileRings.flat();
  const isInland = points.length === 4 && points.flat().every(isOutsideTile);
  return isInland ? INLAND_PATH : tileRings.map(encodeRing).join('');
}

function addTiles(tiles: LandTiles, parentRings: Ring[], address: TileAddress): void {
  const rings = clipRings(parentRings, address);
  const path = STORED_TILE_ZOOMS.includes(address.zoom) ? encodeTile(rings, address) : '';
  if (path !== '') {
    tiles[getTileKey(address)] = path;
  }
  if (rings.length === 0 || address.zoom === MAX_ZOOM) {
    return;
  }
  for (const column of [address.column * 2, address.column * 2 + 1]) {
    for (const row of [address.row * 2, address.row * 2 + 1]) {
      addTiles(tiles, rings, { zoom: address.zoom + 1, column, row });
    }
  }
}

export function packLand(): LandTiles {
  const tiles: LandTiles = {};
  addTiles(tiles, projectLand(), { zoom: 0, column: 0, row: 0 });
  return tiles;
}
