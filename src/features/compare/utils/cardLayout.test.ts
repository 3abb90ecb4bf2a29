import { getCardLayout, getDefaultArrangement } from './cardLayout';

const BOUNDS = { width: 720, height: 720 };

it('fills the width with two portrait photos side by side', () => {
  const { width, height } = getCardLayout('sideBySide', 3 / 4, BOUNDS);

  expect(width).toBeCloseTo(720);
  expect(height).toBeCloseTo(540.24);
});

it('fills the height with two stacked portrait photos', () => {
  const { width, height } = getCardLayout('stacked', 3 / 4, BOUNDS);

  expect(height).toBeCloseTo(720);
  expect(width).toBeCloseTo(269.49);
});

it('stacks landscape photos by default', () => {
  expect([4 / 3, 3 / 4].map(getDefaultArrangement)).toEqual(['stacked', 'sideBySide']);
});
