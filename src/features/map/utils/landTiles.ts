// The format of assets/map/land.json, shared by the script that writes it and the app.

/** The zooms at which tiles are stored. A tile at another zoom is a part of a stored one. */
export const STORED_TILE_ZOOMS = [2, 4, 6];
/** The side of a stored tile, in path units. */
export const TILE_EXTENT = 2048;
/** The path of a tile without any sea. */
export const INLAND_PATH = `M0 0H${TILE_EXTENT}V${TILE_EXTENT}H0z`;

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

/** The SVG path of the land in each stored tile. Tiles of open sea are left out. */
export type LandTiles = Record<string, string>;

export function getTileKey({ zoom, column, row }: TileAddress): string {
  return `${zoom}/${column}/${row}`;
}
