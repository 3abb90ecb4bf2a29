import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { geoAzimuthalEquidistant, geoGraticule, geoPath, type GeoProjection } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export const MAP_SIZE = { width: 720, height: 480 };

const EARTH_RADIUS_KM = 6371;
const UNITS_PER_KM = 0.6;
/** Just past the map's corners. */
const CLIP_ANGLE_DEG = 7;
const GRID_STEP_DEG = 2;
const MAX_CACHED_REGION_COUNT = 500;

const topologyPath = createRequire(import.meta.url).resolve('world-atlas/land-50m.json');
const topology = JSON.parse(readFileSync(topologyPath, 'utf8')) as Topology<{
  land: GeometryCollection;
}>;
const land = feature(topology, topology.objects.land);
const grid = geoGraticule().step([GRID_STEP_DEG, GRID_STEP_DEG])();

interface Region {
  projection: GeoProjection;
  landPath: string;
  gridPath: string;
}

const regionsByCenter = new Map<string, Region>();

function projectRegion(lat: number, lng: number): Region {
  const { width, height } = MAP_SIZE;
  const projection = geoAzimuthalEquidistant()
    .rotate([-lng, -lat])
    .scale(EARTH_RADIUS_KM * UNITS_PER_KM)
    .translate([width / 2, height / 2])
    .clipAngle(CLIP_ANGLE_DEG)
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
  const formatPath = geoPath(projection).digits(1);
  return { projection, landPath: formatPath(land) ?? '', gridPath: formatPath(grid) ?? '' };
}

/** Projecting every coastline is the slow step, so maps centre on whole degrees and share it. */
function getRegion(lat: number, lng: number): Region {
  const key = `${lat},${lng}`;
  const region = regionsByCenter.get(key) ?? projectRegion(lat, lng);
  if (regionsByCenter.size >= MAX_CACHED_REGION_COUNT) regionsByCenter.clear();
  regionsByCenter.set(key, region);
  return region;
}

/** Returns the SVG paths of about 1,200 by 800 km around a point, and the point's position. */
export function drawRegion(
  lat: number,
  lng: number,
): { landPath: string; gridPath: string; x: number; y: number } {
  const { projection, landPath, gridPath } = getRegion(Math.round(lat), Math.round(lng));
  const [x = 0, y = 0] = projection([lng, lat]) ?? [];
  return { landPath, gridPath, x: Math.round(x), y: Math.round(y) };
}
