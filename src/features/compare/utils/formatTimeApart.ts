import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { compareStrings } from '@/shared/constants/strings/compare';
import { formatCount } from '@/shared/utils/formatNumber';

/** Largest first. A unit is used from two of it, so 18 months does not become 2 years. */
const UNITS = [
  { name: 'year', dayCount: 365.25 },
  { name: 'month', dayCount: 30.44 },
  { name: 'week', dayCount: 7 },
];
const MIN_UNIT_COUNT = 1.96;

/** Describes the time between two wall-clock times, such as "6 months apart". */
export function formatTimeApart(firstLocalTime: string, secondLocalTime: string): string {
  const dayCount = Math.abs(differenceInCalendarDays(secondLocalTime, firstLocalTime));
  if (dayCount === 0) {
    return compareStrings.sameDay;
  }
  const unit = UNITS.find((candidate) => dayCount / candidate.dayCount >= MIN_UNIT_COUNT);
  const count = Math.round(dayCount / (unit?.dayCount ?? 1));
  return compareStrings.apart(formatCount(count, unit?.name ?? 'day'));
}
