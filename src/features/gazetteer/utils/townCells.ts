// The format of assets/map/towns.json, shared by the script that writes it and the app.
import type { Bounds, Coordinates } from '@/shared/types/geo';

export interface Town extends Coordinates {
  name: string;
  /** From this zoom on, the town's label overlaps no other label that is shown. */
  labelZoom: number;
}

export interface TownTier {
  /** The tier holds the towns with a `labelZoom` from this value up to the next tier's. */
  minLabelZoom: number;
  cellSizeDeg: number;
}

/** Prominent towns are in large cells, so that any viewport reads few cells and few towns. */
export const TOWN_TIERS: TownTier[] = [
  { minLabelZoom: 0, cellSizeDeg: 90 },
  { minLabelZoom: 6, cellSizeDeg: 15 },
  { minLabelZoom: 8, cellSizeDeg: 5 },
  { minLabelZoom: 10, cellSizeDeg: 2 },
];

/** Each cell is one string, so that loading the file creates no object for a town. */
export type TownCells = Record<string, string>;

const TOWN_SEPARATOR = ';';
const FIELD_SEPARATOR = '|';
const COORDINATE_DECIMALS = 3;

/** Returns the keys of the cells of `tier` that `bounds` touches. */
export function listCellKeys({ cellSizeDeg }: TownTier, bounds: Bounds): string[] {
  const columnCount = 360 / cellSizeDeg;
  const firstColumn = Math.floor(bounds.west / cellSizeDeg);
  const lastColumn = Math.min(Math.floor(bounds.east / cellSizeDeg), firstColumn + columnCount - 1);
  const keys: string[] = [];
  for (let row = Math.floor(bounds.south / cellSizeDeg); row * cellSizeDeg <= bounds.north; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const wrappedColumn = column - columnCount * Math.floor(column / columnCount);
      keys.push(`${cellSizeDeg}/${wrappedColumn}/${row}`);
    }
  }
  return keys;
}

export function encodeCell(towns: Town[]): string {
  return towns
    .map(({ name, lat, lng, labelZoom }) => {
      if (name.includes(TOWN_SEPARATOR) || name.includes(FIELD_SEPARATOR)) {
        throw new Error(`Town name "${name}" contains a separator`);
      }
      const position = [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS));
      return [name, ...position, labelZoom].join(FIELD_SEPARATOR);
    })
    .join(TOWN_SEPARATOR);
}

export function decodeCell(cell: string): Town[] {
  return cell.split(TOWN_SEPARATOR).map((record) => {
    const [name = '', lat, lng, labelZoom] = record.split(FIELD_SEPARATOR);
    return { name, lat: Number(lat), lng: Number(lng), labelZoom: Number(labelZoom) };
  });
}
