import { getDeviceCaptureTime } from './localTime';

const FORMAT_OPTIONS = {
  /** 16 Jan 2025 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 16 January 2025 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 16 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 16 January */
  dayMonthLong: { day: 'numeric', month: 'long' },
  /** January 2025 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2025 */
  monthYearShort: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Visits are grouped by Gregorian month and year, whatever the locale's own calendar is. */
const COMMON_OPTIONS = { calendar: 'gregory', timeZone: 'UTC' };

export type DateStyle = keyof typeof FORMAT_OPTIONS;

/** Constructing a formatter costs far more than using one. */
const formatters = new Map<DateStyle, Intl.DateTimeFormat>();

function getFormatter(style: DateStyle): Intl.DateTimeFormat {
  const formatter =
    formatters.get(style) ??
    new Intl.DateTimeFormat(undefined, { ...FORMAT_OPTIONS[style], ...COMMON_OPTIONS });
  formatters.set(style, formatter);
  return formatter;
}

/**
 * Formats a wall-clock time (`YYYY-MM-DDTHH:mm:ss`) or a date (`YYYY-MM-DD`) in the device's
 * locale. The device's time zone has no effect on the result.
 */
export function formatLocalDate(localTime: string, style: DateStyle = 'medium'): string {
  const isoTime = localTime.includes('T') ? `${localTime}Z` : localTime;
  return getFormatter(style).format(new Date(isoTime));
}

/** Formats an ISO instant in the device's time zone. */
export function formatInstant(instant: string, style: DateStyle): string {
  return formatLocalDate(getDeviceCaptureTime(new Date(instant)).takenAtLocal, style);
}

/** `month` is from 1 to 12. */
export function formatMonth(
  month: number,
  style: 'month' | 'monthShort' | 'monthNarrow' = 'month',
): string {
  return getFormatter(style).format(Date.UTC(2000, month - 1, 15));
}

/** Returns the day and month, and the year on a second line, to label a thumbnail. */
export function formatStackedDate(localTime: string): string {
  return `${formatLocalDate(localTime, 'dayMonth')}\n${formatLocalDate(localTime, 'year')}`;
}
