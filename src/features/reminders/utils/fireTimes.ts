import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

const INTERVAL_HOUR = 10;
const REMEMBRANCE_HOUR = 9;
export const REPEAT_DAYS = 7;

/** Returns 10:00 local time, `dayOffset` calendar days after `now`. */
export function getIntervalFireAt(now: Date, dayOffset: number): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, INTERVAL_HOUR);
}

/** Returns the calendar days from `now` to the next alert: the due date, then weekly after it. */
export function getNextIntervalDayOffset(dueAt: Date, now: Date): number {
  const earliestOffset = getIntervalFireAt(now, 0) > now ? 0 : 1;
  const dueOffset = differenceInCalendarDays(dueAt, now);
  const pastRepeatCount = Math.max(0, Math.ceil((earliestOffset - dueOffset) / REPEAT_DAYS));
  return dueOffset + pastRepeatCount * REPEAT_DAYS;
}

function getRemembranceInYear(remembranceDay: string, year: number): Date {
  const monthIndex = Number(remembranceDay.slice(0, 2)) - 1;
  const day = Math.min(Number(remembranceDay.slice(3)), getDaysInMonth(new Date(year, monthIndex)));
  return new Date(year, monthIndex, day, REMEMBRANCE_HOUR);
}

/** Returns the first 09:00 local time after `after` on `MM-DD`. 29 February falls back to the 28th. */
export function getNextRemembranceAt(remembranceDay: string, after: Date): Date {
  const thisYear = getRemembranceInYear(remembranceDay, after.getFullYear());
  return thisYear > after
    ? thisYear
    : getRemembranceInYear(remembranceDay, after.getFullYear() + 1);
}
