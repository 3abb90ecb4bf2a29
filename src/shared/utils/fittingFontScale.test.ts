import { getFittingFontScale } from './fittingFontScale';

it('lets a title of short words grow to 200%', () => {
  expect(getFittingFontScale('Meet a tree. Keep coming back.', 34, 280)).toBe(2);
});

it('stops where the longest word fills the line', () => {
  expect(getFittingFontScale('Grandmother’s oak', 34, 350)).toBeCloseTo(1.37);
});

it('never shrinks a title below 100%', () => {
  expect(getFittingFontScale('Schwarzwaldtanne', 34, 280)).toBe(1);
});

it('lets a title without spaces grow to 200%', () => {
  expect(getFittingFontScale('おじいちゃんが植えた庭の大きな桜の木', 34, 280)).toBe(2);
});
