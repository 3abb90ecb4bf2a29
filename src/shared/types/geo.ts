/** A WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

/** In degrees. Across the antimeridian, `west` is below −180 or `east` is above 180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}
