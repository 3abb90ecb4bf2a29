import { getMaxDisplayFontScale } from './fontScale';

it('lets a title of short words grow to 200% on the smallest phone', () => {
  expect(getMaxDisplayFontScale('Meet a tree. Keep coming back.', 320)).toBe(2);
});

it('stops where the longest word fills the line', () => {
  expect(getMaxDisplayFontScale('Grandmother’s oak', 390)).toBeCloseTo(1.52);
});

it('never shrinks a title below 100%', () => {
  expect(getMaxDisplayFontScale('Schwarzwaldtanne', 320)).toBe(1);
});

it('lets a title without spaces grow to 200%', () => {
  expect(getMaxDisplayFontScale('おじいちゃんが植えた庭の大きな桜の木', 320)).toBe(2);
});
