import { getBoundsAround, getDistanceMeters, wrapLongitude } from './geo';

describe('getDistanceMeters', () => {
  it('measures London to Paris', () => {
    const distance = getDistanceMeters(
      { lat: 51.5074, lng: -0.1278 },
      { lat: 48.8566, lng: 2.3522 },
    );

    expect(Math.round(distance / 1000)).toBe(344);
  });

  it('takes the short way across the antimeridian', () => {
    const distance = getDistanceMeters({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 });

    expect(Math.round(distance)).toBe(22_239);
  });
});

describe('getBoundsAround', () => {
  it('spans twice as many degrees of longitude as of latitude at 60°', () => {
    const bounds = getBoundsAround({ lat: 60, lng: 0 }, 1_000);

    expect(bounds.east / (bounds.north - 60)).toBeCloseTo(2);
  });

  it('spans every longitude at a pole', () => {
    expect(getBoundsAround({ lat: 90, lng: 0 }, 1_000)).toMatchObject({ west: -180, east: 180 });
  });
});

it.each([
  [190, -170],
  [-190, 170],
  [180, -180],
  [-2.59, -2.59],
])('wraps longitude %d to %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBe(expected);
});
