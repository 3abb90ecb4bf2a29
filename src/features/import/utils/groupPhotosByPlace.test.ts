import fc from 'fast-check';

import { buildImportPhoto, getPositionNorth } from '@test/importFactories';

import type { ExistingTree } from '../types';
import { groupPhotosByPlace } from './groupPhotosByPlace';

function groupAt(distancesMeters: number[], trees: ExistingTree[] = []) {
  const photos = distancesMeters.map((meters, index) =>
    buildImportPhoto(`${index}`, getPositionNorth(meters)),
  );
  return groupPhotosByPlace(photos, trees);
}

function buildTree(id: string, meters: number) {
  return { id, name: id, ...getPositionNorth(meters) };
}

it('puts photos 24 m apart in one group', () => {
  expect(groupAt([0, 24])).toHaveLength(1);
});

it('puts photos 26 m apart in two groups', () => {
  expect(groupAt([0, 26])).toHaveLength(2);
});

it('places a new tree at the mean of its photos', () => {
  expect(groupAt([0, 20])[0]?.location?.lat).toBeCloseTo(getPositionNorth(10).lat, 8);
});

it('does not chain an avenue into one tree', () => {
  expect(groupAt([0, 20, 40, 60, 80, 100])).toHaveLength(3);
});

it('matches each photo to the nearest existing tree within 25 m', () => {
  const groups = groupAt([2, 18, 50], [buildTree('oak', 0), buildTree('ash', 20)]);

  expect(groups.map(({ tree }) => tree?.id)).toEqual(['oak', 'ash', undefined]);
});

it('groups across the antimeridian', () => {
  const photos = [179.99995, -179.99995].map((lng) =>
    buildImportPhoto(`${lng}`, { lat: -16.8, lng }),
  );

  const groups = groupPhotosByPlace(photos, []);

  expect(groups.map(({ location }) => Math.abs(location?.lng ?? 0))).toEqual([
    expect.closeTo(180, 6),
  ]);
});

it('gives all photos without a place one group, which needs one pin', () => {
  const groups = groupPhotosByPlace([buildImportPhoto('a', null), buildImportPhoto('b', null)], []);

  expect(groups).toMatchObject([{ location: null, photos: [{ id: 'a' }, { id: 'b' }] }]);
});

it('puts every photo in exactly one group', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300), { maxLength: 60, size: 'max' }), (distances) => {
      const groups = groupAt(distances, [buildTree('oak', 100)]);
      const indexes = groups.flatMap(({ photos }) => photos.map(({ id }) => Number(id)));
      expect(indexes.sort((first, second) => first - second)).toEqual([...distances.keys()]);
    }),
    { seed: 1 },
  );
});
