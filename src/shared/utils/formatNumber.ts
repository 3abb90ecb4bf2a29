const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1_609.344;
/** Distances of this many metres or feet are shown in kilometres or miles. */
const LARGE_UNIT_THRESHOLD = 1_000;

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "1 visit" or "2,000 visits". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDistance(meters: number, units: 'metric' | 'imperial'): string {
  if (units === 'metric') {
    const wholeMeters = Math.round(meters);
    return wholeMeters < LARGE_UNIT_THRESHOLD
      ? `${wholeMeters} m`
      : `${formatNumber(meters / 1_000)} km`;
  }
  const feet = Math.round(meters / METERS_PER_FOOT);
  return feet < LARGE_UNIT_THRESHOLD
    ? `${feet} ft`
    : `${formatNumber(meters / METERS_PER_MILE)} mi`;
}
