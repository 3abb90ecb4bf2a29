import type { JSX } from 'hono/jsx/jsx-runtime';

import type { StoryLocation } from '../../modules/stories/schemas.ts';
import { drawRegion, MAP_SIZE } from './region.ts';

/** The close-up, in map units. Its grid has one line a kilometre. */
const INSET = { x: 596, y: 356, radius: 104, unitsPerKm: 46 };
const INSET_GRID_OFFSETS_KM = [-2, -1, 0, 1, 2];
const PIN_PATH = 'M0 0C-7-9-20-21-20-35a20 20 0 0 1 40 0C20-21 7-9 0 0Z';

function formatCoordinates({ lat, lng, radiusMeters }: StoryLocation): string {
  const digitCount = radiusMeters === null ? 5 : 2;
  const latitude = `${Math.abs(lat).toFixed(digitCount)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${Math.abs(lng).toFixed(digitCount)}° ${lng < 0 ? 'W' : 'E'}`;
}

function formatInsetGrid(): string {
  return INSET_GRID_OFFSETS_KM.map((offsetKm) => {
    const offset = offsetKm * INSET.unitsPerKm;
    const extent = Math.round(Math.sqrt(INSET.radius ** 2 - offset ** 2));
    return `M${offset} ${-extent}V${extent}M${-extent} ${offset}H${extent}`;
  }).join('');
}

/** A circle of 1.5 km would vanish at the scale of a coastline, so a close-up shows it. */
export function PlaceMap({ location }: { location: StoryLocation }): JSX.Element {
  const { lat, lng, radiusMeters, placeName } = location;
  const { landPath, gridPath, x, y } = drawRegion(lat, lng);
  const label =
    radiusMeters === null ? 'Map with the exact spot' : 'Map with an approximate circle';
  return (
    <figure class="map">
      <svg viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`} role="img" aria-label={label}>
        <path class="map-land" d={landPath} />
        <path class="map-grid" d={gridPath} />
        <path class="map-leader" d={`M${x} ${y}L${INSET.x} ${INSET.y}`} />
        <circle class="map-point" cx={x} cy={y} r="7" />
        <g transform={`translate(${INSET.x} ${INSET.y})`}>
          <circle class="map-inset" r={INSET.radius} />
          <path class="map-grid" d={formatInsetGrid()} />
          {radiusMeters === null ? (
            <g class="map-pin">
              <path d={PIN_PATH} />
              <circle cy="-35" r="7" />
            </g>
          ) : (
            <g class="map-area">
              <circle r={(radiusMeters / 1000) * INSET.unitsPerKm} />
              <text>{(2 * radiusMeters) / 1000} km wide</text>
            </g>
          )}
        </g>
      </svg>
      <figcaption>
        <strong>
          {placeName ?? (radiusMeters === null ? 'Exact spot' : 'Approximate location')}
        </strong>
        <span class="secondary">
          {radiusMeters !== null && `Within ${radiusMeters / 1000} km of `}
          {formatCoordinates(location)}
        </span>
        <small class="caption">Coastline: Natural Earth</small>
      </figcaption>
    </figure>
  );
}
