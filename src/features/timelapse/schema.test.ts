import { findOptionsProblem } from './schema';

it.each([
  [2, 'Choose at least 3 visits.'],
  [3, null],
  [500, null],
  [501, 'A timelapse holds up to 500 visits. Choose fewer.'],
])('checks a choice of %i visits', (visitCount, expectedProblem) => {
  const visitIds = Array.from({ length: visitCount }, (_, index) => `visit-${index}`);

  expect(
    findOptionsProblem({ visitIds, photoSeconds: 0.5, hasCrossfade: true, hasDates: true }),
  ).toBe(expectedProblem);
});
