import { hasWithdrawnItems } from './withdrawnItems';

const MARCH = { id: 'march', takenAtLocal: '2026-03-01T10:00:00' };
const APRIL = { id: 'april', takenAtLocal: '2026-04-01T10:00:00' };
const MAY = { id: 'may', takenAtLocal: '2026-05-01T10:00:00' };

it('detects an item that is missing within the loaded range', () => {
  expect(hasWithdrawnItems([MAY, APRIL, MARCH], [MAY, MARCH], true)).toBe(true);
});

it('ignores an item that moved to a later page', () => {
  expect(hasWithdrawnItems([APRIL, MARCH], [MAY, APRIL], true)).toBe(false);
});

it('detects a missing oldest item when no page follows', () => {
  expect(hasWithdrawnItems([APRIL, MARCH], [APRIL], false)).toBe(true);
});
