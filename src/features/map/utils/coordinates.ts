import type { Coordinates } from '@/shared/types/geo';

/** About a centimetre, which removes the noise of a round trip through the projection. */
const STORED_DECIMALS = 7;
const SHOWN_DECIMALS = 5;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(STORED_DECIMALS)), lng: Number(lng.toFixed(STORED_DECIMALS)) };
}

/** Returns, for example, "51.45450° N, 2.58790° W". */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  const latText = `${Math.abs(lat).toFixed(SHOWN_DECIMALS)}° ${lat < 0 ? 'S' : 'N'}`;
  const lngText = `${Math.abs(lng).toFixed(SHOWN_DECIMALS)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lngText}`;
}
