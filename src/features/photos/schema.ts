import type { Coordinates } from '@/shared/types/geo';

export interface PhotoMetadata {
  /** The photographer's wall-clock time, `YYYY-MM-DDTHH:mm:ss`. */
  takenAtLocal: string | null;
  utcOffsetMinutes: number | null;
  location: Coordinates | null;
}

/** A readable image file from the camera, the photo library or a picker. */
export interface PhotoSource {
  uri: string;
  /** Dates a photo that has no capture date. If it is `null` too, the current time applies. */
  fileTimeMs: number | null;
}
