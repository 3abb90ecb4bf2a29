const LOCALE = 'en-GB';

const DATE_FORMATS = {
  long: new Intl.DateTimeFormat(LOCALE, { dateStyle: 'long', timeZone: 'UTC' }),
  medium: new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' }),
  dayMonth: new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'long', timeZone: 'UTC' }),
  monthYear: new Intl.DateTimeFormat(LOCALE, { month: 'long', year: 'numeric', timeZone: 'UTC' }),
};

const NORTHERN_SEASONS = ['winter', 'spring', 'summer', 'autumn'];

/** Formats the day of a wall-clock time or of `YYYY-MM-DD`, in no time zone. */
export function formatDay(localTime: string, style: keyof typeof DATE_FORMATS = 'long'): string {
  return DATE_FORMATS[style].format(new Date(localTime.slice(0, 10)));
}

export function getYear(localTime: string): string {
  return localTime.slice(0, 4);
}

/** Seasons are six months apart at a negative `lat`. */
export function getSeason(localTime: string, lat: number): string {
  const month = Number(localTime.slice(5, 7)) + (lat < 0 ? 6 : 0);
  return NORTHERN_SEASONS[Math.floor((month % 12) / 3)] ?? '';
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString(LOCALE)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPersonName({ displayName }: { displayName: string | null }): string {
  return displayName ?? 'Someone';
}
