import type { ExpandedTags } from 'exifreader';

import type { Coordinates } from '@/shared/types/geo';

function sumSexagesimal([degrees = NaN, minutes = 0, seconds = 0]: number[]): number {
  return degrees + minutes / 60 + seconds / 3600;
}

function applyHemisphere(degrees: number, reference: unknown): number {
  return /^[SW]/i.test(String(reference)) ? 0 - Math.abs(degrees) : degrees;
}

/** `value` is one rational, or one each for degrees, minutes and seconds. */
function parseExifAngle(value: unknown, reference: unknown): number {
  if (!Array.isArray(value)) {
    return NaN;
  }
  const rationals: [number, number][] = Array.isArray(value[0]) ? value : [value];
  // Some cameras write unused minutes or seconds as 0/0.
  const parts = rationals.map(([numerator, denominator], index) =>
    index > 0 && numerator === 0 ? 0 : numerator / denominator,
  );
  return applyHemisphere(sumSexagesimal(parts), reference);
}

/** `value` is `27,43.032N`, `27,43,1.9N` or signed decimal degrees. */
function parseXmpAngle(value: unknown, reference: unknown): number {
  const [, digits, hemisphere] = /^\s*([-+\d.,\s]+)([NSEW])?\s*$/i.exec(String(value)) ?? [];
  if (digits === undefined) {
    return NaN;
  }
  return applyHemisphere(sumSexagesimal(digits.split(',').map(Number)), hemisphere ?? reference);
}

/** Cameras without a fix write 0, 0. */
function toCoordinates(lat: number, lng: number): Coordinates | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

export function getTaggedLocation({ exif, xmp }: ExpandedTags): Coordinates | null {
  return (
    toCoordinates(
      parseExifAngle(exif?.GPSLatitude?.value, exif?.GPSLatitudeRef?.value),
      parseExifAngle(exif?.GPSLongitude?.value, exif?.GPSLongitudeRef?.value),
    ) ??
    toCoordinates(
      parseXmpAngle(xmp?.GPSLatitude?.value, xmp?.GPSLatitudeRef?.value),
      parseXmpAngle(xmp?.GPSLongitude?.value, xmp?.GPSLongitudeRef?.value),
    )
  );
}
