import { buildImportPhoto, getPositionNorth } from '@test/importFactories';

import type { ImportGroup } from '../types';
import { type Destination, includeGroup, listIncludedPhotos, movePhotos } from './editGroups';
import { createGroup } from './groupPhotosByPlace';

const OAK = { id: 'oak', name: 'Old oak', ...getPositionNorth(500) };
const GROUPS = [
  createGroup(
    'first',
    [buildImportPhoto('a', getPositionNorth(0)), buildImportPhoto('b', getPositionNorth(20))],
    null,
  ),
  createGroup('second', [buildImportPhoto('c', getPositionNorth(500))], OAK),
];

function moveFromFirst(photoIds: string[], destination: Destination) {
  return movePhotos(GROUPS, {
    groupId: 'first',
    photoIds: new Set(photoIds),
    destination,
    newGroupId: 'third',
  });
}

function listPhotoIds(groups: ImportGroup[]) {
  return groups.map(({ photos }) => photos.map(({ id }) => id).sort());
}

it('splits photos off into a new tree at their own place', () => {
  const groups = moveFromFirst(['b'], { kind: 'newTree' });

  expect(listPhotoIds(groups)).toEqual([['a'], ['b'], ['c']]);
  expect(groups[1]?.location?.lat).toBe(getPositionNorth(20).lat);
});

it('joins the group that an existing tree already has', () => {
  expect(listPhotoIds(moveFromFirst(['a'], { kind: 'existingTree', tree: OAK }))).toEqual([
    ['b'],
    ['a', 'c'],
  ]);
});

it('removes a group whose photos all moved', () => {
  expect(listPhotoIds(moveFromFirst(['a', 'b'], { kind: 'group', groupId: 'second' }))).toEqual([
    ['a', 'b', 'c'],
  ]);
});

it('leaves a photo out', () => {
  const groups = moveFromFirst(['a'], { kind: 'leftOut' });

  expect(listIncludedPhotos(groups).map(({ id }) => id)).toEqual(['b', 'c']);
});

it('returns a photo that was left out to its group', () => {
  const groups = moveFromFirst(['a'], { kind: 'leftOut' });

  expect(listPhotoIds(includeGroup(groups, groups[1]!))).toEqual([['a', 'b'], ['c']]);
});
