import { getAim, smoothDirection } from './aim';

function buildDirection(headingDeg: number, pitchDeg = 0) {
  const [heading, pitch] = [headingDeg, pitchDeg].map((degrees) => (degrees * Math.PI) / 180);
  return {
    east: Math.sin(heading) * Math.cos(pitch),
    north: Math.cos(heading) * Math.cos(pitch),
    up: Math.sin(pitch),
  };
}

it.each([-20, 0, 20, 60])('keeps the heading at a pitch of %i°', (pitchDeg) => {
  const aim = getAim({ cameraDirection: buildDirection(90, pitchDeg), rollDeg: 0 });

  expect(aim).toEqual({ headingDeg: 90, pitchDeg, rollDeg: 0 });
});

it.each([
  [270, 270],
  [359.7, 0],
])('reports a heading of %d° as %i°', (headingDeg, expectedDeg) => {
  const aim = getAim({ cameraDirection: buildDirection(headingDeg), rollDeg: 0 });

  expect(aim.headingDeg).toBe(expectedDeg);
});

it('smooths samples of 359° and 1° to 0°', () => {
  const samples = [359, 1, 359, 1, 359, 1].map((headingDeg) => buildDirection(headingDeg));

  const cameraDirection = samples.reduce(smoothDirection);

  expect(getAim({ cameraDirection, rollDeg: 0 }).headingDeg).toBe(0);
});
