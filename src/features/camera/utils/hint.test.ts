import { getHint } from './hint';

const AIM = { headingDeg: 90, pitchDeg: 10, rollDeg: 0 };
const TARGET = { headingDeg: 90, pitchDeg: 10, isLandscape: false };

it.each([
  [120, 90, 'turnLeft', 30],
  [62, 90, 'turnRight', 30],
  [96, 90, 'turnLeft', 5],
  [10, 350, 'turnLeft', 20],
  [350, 10, 'turnRight', 20],
  [95, 90, 'linedUp', 0],
])('at %i° with a stored %i° says %s %i°', (currentDeg, storedDeg, kind, degrees) => {
  const hint = getHint({ ...AIM, headingDeg: currentDeg }, { ...TARGET, headingDeg: storedDeg });

  expect(hint).toEqual({ kind, degrees });
});

it.each([
  [14, 'tiltDown', 4],
  [2, 'tiltUp', 8],
  [13, 'linedUp', 0],
])('at a pitch of %i° with a stored 10° says %s %i°', (pitchDeg, kind, degrees) => {
  expect(getHint({ ...AIM, pitchDeg }, TARGET)).toEqual({ kind, degrees });
});

it('lines up by the heading alone when no pitch is stored', () => {
  expect(getHint(AIM, { ...TARGET, pitchDeg: null })?.kind).toBe('linedUp');
});

it('gives no hint without a stored heading', () => {
  expect(getHint(AIM, { ...TARGET, headingDeg: null })).toBeNull();
});

it('gives no hint without sensors', () => {
  expect(getHint(null, TARGET)).toBeNull();
});

it.each([
  [0, true, 'holdSideways'],
  [-85, true, 'linedUp'],
  [85, true, 'linedUp'],
  [85, false, 'holdUpright'],
])('at a roll of %i° with isLandscape %s says %s', (rollDeg, isLandscape, kind) => {
  expect(getHint({ ...AIM, rollDeg }, { ...TARGET, isLandscape })?.kind).toBe(kind);
});
