import { buildGrowthRings, describeCoverage } from './growthRings';

function buildRingsForMonths(months: number[]) {
  return buildGrowthRings(months.map((month) => `2025-${String(month).padStart(2, '0')}-15`));
}

it('gives a ring to a year without a visit', () => {
  expect(buildGrowthRings(['2022-01-01', '2024-07-01'])).toMatchObject({
    ringCount: 3,
    dots: [
      { ringIndex: 0, yearFraction: 0 },
      { ringIndex: 2, yearFraction: 0.5 },
    ],
  });
});

it.each([
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'You have seen it in every month.'],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11], 'You have never seen it in December.'],
  [[1, 4, 7, 10], 'You have seen it in 4 months of the 12.'],
  [[7], 'You have not seen it in autumn yet.'],
])('describes visits in months %j', (months, expected) => {
  expect(describeCoverage(buildRingsForMonths(months), 51)).toBe(expected);
});

it('names the southern season south of the equator', () => {
  expect(describeCoverage(buildRingsForMonths([7]), -34)).toBe(
    'You have not seen it in spring yet.',
  );
});
