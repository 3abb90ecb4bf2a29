import type { seasonColors } from '../constants/theme';

export type Season = keyof typeof seasonColors;

/** `month` is from 1 to 12. Seasons are six months apart at a negative `lat`. */
export function getSeason(month: number, lat: number): Season {
  const northernMonth = lat < 0 ? ((month + 5) % 12) + 1 : month;
  if (northernMonth <= 2 || northernMonth === 12) {
    return 'winter';
  }
  if (northernMonth <= 5) {
    return 'spring';
  }
  return northernMonth <= 8 ? 'summer' : 'autumn';
}
