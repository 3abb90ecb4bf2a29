import type { ExpandedTags } from 'exifreader';

import type { PhotoMetadata } from '../schema';

type TaggedTime = Pick<PhotoMetadata, 'takenAtLocal' | 'utcOffsetMinutes'>;

/** EXIF's `2025:04:21 10:15:00`, ISO 8601, and the other separators that cameras write. */
const DATE_TIME_PATTERN =
  /^\s*(\d{4})[:/.-]\s?(\d\d?)[:/.-]\s?(\d\d?)[\sT:]+(\d\d?)[:.]\s?(\d\d?)(?:[:.]\s?(\d\d?)(?:\.\d+)?)?(.*)/;
const OFFSET_PATTERN = /^([+-])(\d\d?):?([0-5]\d)/;
const MAX_OFFSET_MINUTES = 14 * 60;
/** The year of the oldest surviving photograph. */
const MIN_YEAR = 1826;

function parseOffset(text = ''): number | null {
  if (text.trim() === 'Z') {
    return 0;
  }
  const [, sign, hours, minutes] = OFFSET_PATTERN.exec(text.trim()) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (sign === undefined || magnitude > MAX_OFFSET_MINUTES) {
    return null;
  }
  return sign === '-' ? 0 - magnitude : magnitude;
}

function parseTime(text = '', offsetText?: string): TaggedTime | null {
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [year, month, day, hour, minute, second] = match
    .slice(1, 7)
    .map((field = '0') => field.padStart(2, '0'));
  const takenAtLocal = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  // An impossible date either fails to parse or rolls over into another month.
  const date = new Date(`${takenAtLocal}Z`);
  if (Number(year) < MIN_YEAR || date.getUTCMonth() + 1 !== Number(month)) {
    return null;
  }
  return {
    takenAtLocal: date.toISOString().slice(0, takenAtLocal.length),
    utcOffsetMinutes: parseOffset(offsetText) ?? parseOffset(match[7]),
  };
}

/** Returns the time of capture. `DateTime` and `ModifyDate` record edits, so they never count. */
export function getTaggedTime({ exif, xmp }: ExpandedTags): TaggedTime {
  const originalText = exif?.DateTimeOriginal?.description;
  // OffsetTime belongs to the edit date, and some cameras write no other offset.
  const isUnedited = (exif?.DateTime?.description ?? originalText) === originalText;
  const originalOffset = exif?.OffsetTimeOriginal ?? (isUnedited ? exif?.OffsetTime : undefined);

  return (
    parseTime(originalText, originalOffset?.description) ??
    parseTime(xmp?.DateTimeOriginal?.description) ??
    parseTime(exif?.DateTimeDigitized?.description, exif?.OffsetTimeDigitized?.description) ??
    parseTime(xmp?.DateCreated?.description) ??
    parseTime(xmp?.CreateDate?.description) ?? { takenAtLocal: null, utcOffsetMinutes: null }
  );
}
