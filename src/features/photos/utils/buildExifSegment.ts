import { strToU8 } from 'fflate';
import { dump, type IExifElement, TagValues } from 'piexif-ts/dist/piexif.js';

import type { Coordinates } from '@/shared/types/geo';

import type { PhotoMetadata } from '../schema';

const { ExifIFD, GPSIFD, ImageIFD } = TagValues;

/** One unit is 3 mm on the ground. */
const UNITS_PER_ARC_SECOND = 10_000;

/** piexif's own conversion keeps only hundredths of a second, and can round up to 60. */
function toRationals(angleDeg: number): number[][] {
  const unitsPerMinute = 60 * UNITS_PER_ARC_SECOND;
  const unitCount = Math.round(Math.abs(angleDeg) * 60 * unitsPerMinute);
  const minuteCount = Math.floor(unitCount / unitsPerMinute);
  return [
    [Math.floor(minuteCount / 60), 1],
    [minuteCount % 60, 1],
    [unitCount % unitsPerMinute, UNITS_PER_ARC_SECOND],
  ];
}

function buildGpsTags({ lat, lng }: Coordinates): IExifElement {
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: toRationals(lat),
    [GPSIFD.GPSLongitudeRef]: lng < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: toRationals(lng),
  };
}

function formatOffset(utcOffsetMinutes: number): string {
  const magnitude = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(magnitude / 60)).padStart(2, '0');
  const minutes = String(magnitude % 60).padStart(2, '0');
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns a whole APP1 segment, with its marker and length. */
export function buildExifSegment(
  { takenAtLocal, utcOffsetMinutes, location, photoId }: PhotoMetadata & { photoId: string },
  orientation: number,
): Uint8Array {
  const imageTags: IExifElement = { [ImageIFD.Orientation]: orientation };
  const exifTags: IExifElement = {
    [ExifIFD.ExifVersion]: '0232',
    [ExifIFD.ImageUniqueID]: photoId,
  };
  if (takenAtLocal !== null) {
    const dateTime = takenAtLocal.replace(/-/g, ':').replace('T', ' ');
    imageTags[ImageIFD.DateTime] = dateTime;
    exifTags[ExifIFD.DateTimeOriginal] = dateTime;
    exifTags[ExifIFD.DateTimeDigitized] = dateTime;
  }
  if (takenAtLocal !== null && utcOffsetMinutes !== null) {
    const offset = formatOffset(utcOffsetMinutes);
    exifTags[ExifIFD.OffsetTime] = offset;
    exifTags[ExifIFD.OffsetTimeOriginal] = offset;
    exifTags[ExifIFD.OffsetTimeDigitized] = offset;
  }

  const gpsDirectory = location === null ? {} : { GPS: buildGpsTags(location) };
  const payload = strToU8(dump({ '0th': imageTags, Exif: exifTags, ...gpsDirectory }), true);
  const length = payload.length + 2;
  return Uint8Array.of(0xff, 0xe1, length >> 8, length & 0xff, ...payload);
}
