import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

export interface CaptureTime {
  takenAt: string;
  takenAtLocal: string;
  utcOffsetMinutes: number | null;
}

/** Describes `instant` in the device's time zone. */
export function getDeviceCaptureTime(instant: Date): CaptureTime {
  return {
    takenAt: instant.toISOString(),
    takenAtLocal: format(instant, "yyyy-MM-dd'T'HH:mm:ss"),
    utcOffsetMinutes: 0 - instant.getTimezoneOffset(),
  };
}

/** Finds the instant of a wall-clock time. With no offset, the device's time zone applies. */
export function resolveCaptureTime(
  takenAtLocal: string,
  utcOffsetMinutes: number | null,
): CaptureTime {
  const instantMs =
    utcOffsetMinutes === null
      ? Date.parse(takenAtLocal)
      : Date.parse(`${takenAtLocal}Z`) - utcOffsetMinutes * millisecondsInMinute;
  return { takenAt: new Date(instantMs).toISOString(), takenAtLocal, utcOffsetMinutes };
}

/** Returns the `YYYY-MM-DD` part of a wall-clock time. */
export function getLocalDay(takenAtLocal: string): string {
  return takenAtLocal.slice(0, 10);
}

/** Returns the same time of day on `day` (`YYYY-MM-DD`). */
export function replaceLocalDay(takenAtLocal: string, day: string): string {
  return day + takenAtLocal.slice(day.length);
}
