import fc from 'fast-check';

import { getDistanceMeters, wrapLongitude } from '@/shared/utils/geo';

import { createProximitySearch } from './createProximitySearch';

const RADIUS_METERS = 25;

const offsetDeg = fc.integer({ min: -400, max: 400 }).map((steps) => steps / 1e6);
const offsets = fc.array(fc.tuple(offsetDeg, offsetDeg), { minLength: 1, maxLength: 40 });

it.each([
  ['a town', 51.38, -2.36],
  ['the equator at the prime meridian', 0, 0],
  ['the antimeridian', -16.8, 180],
  ['the pole', 89.9995, 0],
])('finds the same points as a comparison of every pair, at %s', (_, lat, lng) => {
  fc.assert(
    fc.property(offsets, (pointOffsets) => {
      const points = pointOffsets.map(([latOffset, lngOffset]) => ({
        lat: lat + latOffset,
        lng: wrapLongitude(lng + lngOffset),
      }));
      const [center] = points;
      const expected = points.filter((point) => getDistanceMeters(center, point) <= RADIUS_METERS);

      const found = createProximitySearch(points, RADIUS_METERS)(center);

      expect(found.map((point) => points.indexOf(point)).sort()).toEqual(
        expected.map((point) => points.indexOf(point)).sort(),
      );
    }),
    { seed: 1 },
  );
});
