import { z } from 'zod';

import type { Memorial } from '@/lib/db';
import { treeStrings } from '@/shared/constants/strings/trees';
import { LEAP_YEAR } from '@/shared/constants/units';
import { formatLocalDate } from '@/shared/utils/formatDate';

const fullDateSchema = z.iso.date();

/** Returns the `MM-DD` of a full date, and `null` for a year alone or any other text. */
export function getMonthDay(date: string): string | null {
  return fullDateSchema.safeParse(date).success ? date.slice('YYYY-'.length) : null;
}

export function formatMonthDay(monthDay: string): string {
  return formatLocalDate(`${LEAP_YEAR}-${monthDay}`, 'dayMonthLong');
}

/** Formats a full date, and returns a year alone as it is. */
export function formatMemorialDate(date: string): string {
  return getMonthDay(date) === null ? date : formatLocalDate(date, 'long');
}

/** Returns `null` if neither date is known. */
export function formatLifespan({
  bornDate,
  diedDate,
}: Pick<Memorial, 'bornDate' | 'diedDate'>): string | null {
  const born = bornDate && formatMemorialDate(bornDate);
  const died = diedDate && formatMemorialDate(diedDate);
  if (born && died) {
    return `${born} – ${died}`;
  }
  if (born) {
    return treeStrings.page.born(born);
  }
  return died && treeStrings.page.died(died);
}
