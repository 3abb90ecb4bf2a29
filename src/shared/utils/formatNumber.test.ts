import { formatCount, formatDistance } from './formatNumber';

it('uses the singular only for a count of 1', () => {
  expect([0, 1, 2_000].map((count) => formatCount(count, 'visit'))).toEqual([
    '0 visits',
    '1 visit',
    '2,000 visits',
  ]);
});

it.each([
  [4.4, 'metric', '4 m'],
  [999.6, 'metric', '1 km'],
  [12_340, 'metric', '12.3 km'],
  [4, 'imperial', '13 ft'],
  [805, 'imperial', '0.5 mi'],
] as const)('formats %d metres in %s units as %s', (meters, units, expected) => {
  expect(formatDistance(meters, units)).toBe(expected);
});
