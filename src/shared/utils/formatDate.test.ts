import { formatLocalDate, formatMonth } from './formatDate';

it.each(['2024-12-31T00:00:00', '2024-12-31T23:59:59', '2024-12-31'])(
  'keeps the calendar day of %s',
  (localTime) => {
    expect(formatLocalDate(localTime)).toBe('Dec 31, 2024');
  },
);

it('keeps a wall-clock time that daylight saving skips in Europe', () => {
  expect(formatLocalDate('2025-03-30T02:30:00', 'time')).toMatch(/^2:30\sAM$/);
});

it('counts months from 1', () => {
  expect([formatMonth(1), formatMonth(12)]).toEqual(['January', 'December']);
});
