import { formatTimeApart } from './formatTimeApart';

it.each([
  ['2025-01-16T23:00:00', 'The same day'],
  ['2025-01-17T01:00:00', '1 day apart'],
  ['2025-01-29T10:00:00', '13 days apart'],
  ['2025-01-30T10:00:00', '2 weeks apart'],
  ['2025-07-27T10:00:00', '6 months apart'],
  ['2026-07-16T10:00:00', '18 months apart'],
  ['2027-01-16T10:00:00', '2 years apart'],
])('describes the time from 16 January 2025 to %s as "%s"', (localTime, expected) => {
  expect(formatTimeApart('2025-01-16T10:00:00', localTime)).toBe(expected);
});
