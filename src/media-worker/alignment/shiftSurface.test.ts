import { createShiftSurface, findPeaks, getScoreIndex } from './shiftSurface';

it('finds a lower peak before the slope of a higher one', () => {
  const surface = createShiftSurface(5);
  surface.scores[getScoreIndex(surface, -2, 1)] = 9;
  surface.scores[getScoreIndex(surface, -1, 1)] = 8;
  surface.scores[getScoreIndex(surface, 3, -4)] = 5;

  expect(findPeaks(surface, 2)).toEqual([
    { x: -2, y: 1, score: 9 },
    { x: 3, y: -4, score: 5 },
  ]);
});
