import { visitStrings } from '@/shared/constants/strings/visits';
import { MONTHS } from '@/shared/constants/units';
import { formatMonth } from '@/shared/utils/formatDate';
import { getSeason } from '@/shared/utils/seasons';

const MAX_DAYS_PER_MONTH = 31;

export interface RingDot {
  month: number;
  /** 0 is the innermost ring, the year of the first visit. */
  ringIndex: number;
  /** From 0 on 1 January towards 1 on 31 December. */
  yearFraction: number;
}

export interface GrowthRings {
  ringCount: number;
  dots: RingDot[];
}

/** `days` are `YYYY-MM-DD`, oldest first. A year without a visit still gets its ring. */
export function buildGrowthRings(days: string[]): GrowthRings {
  const firstYear = Number(days[0]?.slice(0, 4));
  const dots = days.map((day) => {
    const year = Number(day.slice(0, 4));
    const month = Number(day.slice(5, 7));
    const dayOfMonth = Number(day.slice(8));
    const yearFraction = (month - 1 + (dayOfMonth - 1) / MAX_DAYS_PER_MONTH) / MONTHS.length;
    return { month, ringIndex: year - firstYear, yearFraction };
  });
  return { ringCount: (dots.at(-1)?.ringIndex ?? -1) + 1, dots };
}

/** Names the clearest gap in the year: a month, or the next season without a visit. */
export function describeCoverage({ dots }: GrowthRings, lat: number): string {
  const strings = visitStrings.rings;
  const seenMonths = new Set(dots.map((dot) => dot.month));
  const lastMonth = dots.at(-1)?.month ?? 0;
  const upcomingMonths = [...MONTHS.slice(lastMonth), ...MONTHS.slice(0, lastMonth)];
  const unseenMonths = upcomingMonths.filter((month) => !seenMonths.has(month));
  const [nextUnseenMonth] = unseenMonths;
  if (nextUnseenMonth === undefined) {
    return strings.everyMonth;
  }
  if (unseenMonths.length === 1) {
    return strings.oneMonthUnseen(formatMonth(nextUnseenMonth));
  }
  const seenSeasons = new Set([...seenMonths].map((month) => getSeason(month, lat)));
  const unseenSeason = unseenMonths
    .map((month) => getSeason(month, lat))
    .find((season) => !seenSeasons.has(season));
  return unseenSeason === undefined
    ? strings.monthsSeen(seenMonths.size)
    : strings.seasonUnseen(strings.seasons[unseenSeason]);
}
