import type { Memorial } from '@/lib/db';
import { treeStrings } from '@/shared/constants/strings/trees';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { getMonthDay } from './treeFormValues';

/** Formats `YYYY` or `YYYY-MM-DD`. */
export function formatMemorialDate(date: string): string {
  return getMonthDay(date) === null ? date : formatLocalDate(date, 'long');
}

/** Returns `null` if neither date is known. */
export function formatLifespan({ bornDate, diedDate }: Memorial): string | null {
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
