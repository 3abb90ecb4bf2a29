import { DOMParser } from '@xmldom/xmldom';
import ExifReader, { type ExpandedTags } from 'exifreader';
import { z } from 'zod';

/** EXIF's `2025:04:21 10:15:00` or XMP's ISO 8601, with whatever follows the seconds. */
const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)(?:\.\d+)?(.*)$/;
const OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;
/** The year of the oldest surviving photograph. */
export const MIN_CAPTURE_YEAR = '1826';

const localTimeSchema = z.iso.datetime({ local: true }).refine((time) => time >= MIN_CAPTURE_YEAR);

/** Cameras without a fix write 0, 0. */
const locationSchema = z
  .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0);

export interface CaptureTime {
  takenAtLocal: string;
  utcOffsetMinutes: number | null;
}

export interface CaptureTags {
  time: CaptureTime | null;
  location: z.infer<typeof locationSchema> | null;
}

function parseOffset(text: string): number | null {
  if (text === 'Z') return 0;
  const [, sign, hours, minutes] = OFFSET_PATTERN.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : null;
}

function parseTime(text = '', offsetText = ''): CaptureTime | null {
  const [, year, month, day, time, suffix = ''] = DATE_TIME_PATTERN.exec(text.trim()) ?? [];
  const { data: takenAtLocal } = localTimeSchema.safeParse(`${year}-${month}-${day}T${time}`);
  if (takenAtLocal === undefined) return null;
  return { takenAtLocal, utcOffsetMinutes: parseOffset(offsetText || suffix) };
}

function loadTags(file: Buffer): ExpandedTags {
  try {
    return ExifReader.load(file, { expanded: true, domParser: new DOMParser() });
  } catch (error) {
    const isMissingOrMalformed =
      error instanceof ExifReader.errors.MetadataMissingError || error instanceof RangeError;
    if (isMissingOrMalformed) return {};
    throw error;
  }
}

/** `DateTime` and `ModifyDate` record edits, so they never count as the time of capture. */
export function readCaptureTags(file: Buffer): CaptureTags {
  const { exif, xmp, gps } = loadTags(file);
  return {
    time:
      parseTime(exif?.DateTimeOriginal?.description, exif?.OffsetTimeOriginal?.description) ??
      parseTime(xmp?.DateTimeOriginal?.description) ??
      parseTime(exif?.DateTimeDigitized?.description, exif?.OffsetTimeDigitized?.description) ??
      parseTime((xmp?.DateCreated ?? xmp?.CreateDate)?.description),
    location: locationSchema.safeParse({ lat: gps?.Latitude, lng: gps?.Longitude }).data ?? null,
  };
}
