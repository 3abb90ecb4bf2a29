import { getCenteredCamera } from './getCenteredCamera';

const SIZE = { width: 390, height: 760 };
const BRISTOL = { lat: 51.45, lng: -2.59 };

it('shows the world without a centre', () => {
  expect(getCenteredCamera(undefined, [], SIZE).zoom).toBe(2);
});

it('shows the region around a single tree', () => {
  expect(getCenteredCamera(BRISTOL, [BRISTOL], SIZE)).toEqual({ ...BRISTOL, zoom: 11 });
});

it('does not zoom out for a distant tree', () => {
  expect(getCenteredCamera(BRISTOL, [BRISTOL, { lat: -34.6, lng: -58.4 }], SIZE).zoom).toBe(11);
});

it('fits a neighbour across the antimeridian closely', () => {
  const west = { lat: -16.8, lng: 179.9 };
  const east = { lat: -16.8, lng: -179.9 };

  expect(getCenteredCamera(west, [west, east], SIZE).zoom).toBeCloseTo(9.6, 1);
});

it('zooms out to a neighbour 170 km away when there is no nearer one', () => {
  const london = { lat: 51.51, lng: -0.13 };

  expect(getCenteredCamera(BRISTOL, [BRISTOL, london], SIZE).zoom).toBeCloseTo(6, 1);
});
