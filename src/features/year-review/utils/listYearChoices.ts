/** Returns every year from the first visit to `currentYear`, latest first, with or without visits. */
export function listYearChoices(visitYears: number[], currentYear: number): number[] {
  const lastYear = Math.max(currentYear, ...visitYears);
  const firstYear = Math.min(currentYear, ...visitYears);
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index);
}
