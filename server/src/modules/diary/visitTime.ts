import { addMilliseconds, MINUTE_MS } from '../../time.ts';
import type { CaptureTime } from './readCaptureTags.ts';

export interface VisitTime extends CaptureTime {
  takenAt: string;
  isDateEstimated: boolean;
}

interface VisitTimeSources {
  /** `YYYY-MM-DD`, or null when the user chose none. */
  chosenDay: string | null;
  captureTime: CaptureTime | null;
  now: Date;
  /** The browser's, which applies where the photo states none. */
  browserOffsetMinutes: number;
}

function selectTime(sources: VisitTimeSources): CaptureTime {
  const { chosenDay, captureTime, now, browserOffsetMinutes } = sources;
  const localNow = addMilliseconds(now, browserOffsetMinutes * MINUTE_MS)
    .toISOString()
    .slice(0, 19);
  const knownTimes = [captureTime, { takenAtLocal: localNow, utcOffsetMinutes: null }];
  const knownTime = knownTimes.find((time) => time?.takenAtLocal.startsWith(chosenDay ?? ''));
  return knownTime ?? { takenAtLocal: `${chosenDay}T12:00:00`, utcOffsetMinutes: null };
}

/** The chosen day wins, then the photo's own time, then the present, which is an estimate. */
export function resolveVisitTime(sources: VisitTimeSources): VisitTime {
  const time = selectTime(sources);
  const offsetMinutes = time.utcOffsetMinutes ?? sources.browserOffsetMinutes;
  return {
    ...time,
    takenAt: addMilliseconds(
      new Date(`${time.takenAtLocal}Z`),
      -offsetMinutes * MINUTE_MS,
    ).toISOString(),
    isDateEstimated: sources.chosenDay === null && sources.captureTime === null,
  };
}
