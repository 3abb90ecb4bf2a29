/** A WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}
