import type { ExistingTree, ImportGroup, ImportPhoto } from '../types';
import { createGroup, sortByTime } from './groupPhotosByPlace';

export type Destination =
  | { kind: 'group'; groupId: string }
  | { kind: 'existingTree'; tree: ExistingTree }
  | { kind: 'newTree' }
  | { kind: 'leftOut' };

export interface PhotoMove {
  groupId: string;
  photoIds: ReadonlySet<string>;
  destination: Destination;
  /** The id of the group that is created if `destination` has none yet. */
  newGroupId: string;
}

export type GroupPatch = Partial<Pick<ImportGroup, 'name' | 'location' | 'isLeftOut'>>;

export function updateGroup(
  groups: ImportGroup[],
  groupId: string,
  patch: GroupPatch,
): ImportGroup[] {
  return groups.map((group) => (group.id === groupId ? { ...group, ...patch } : group));
}

function isDestination(group: ImportGroup, destination: Destination): boolean {
  if (destination.kind === 'group') {
    return group.id === destination.groupId;
  }
  return (
    destination.kind === 'existingTree' &&
    group.tree?.id === destination.tree.id &&
    !group.isLeftOut
  );
}

function createDestinationGroup(
  source: ImportGroup,
  photos: ImportPhoto[],
  { destination, newGroupId }: PhotoMove,
): ImportGroup {
  if (destination.kind === 'leftOut') {
    return { ...source, id: newGroupId, photos, isLeftOut: true, originGroupId: source.id };
  }
  return createGroup(
    newGroupId,
    photos,
    destination.kind === 'existingTree' ? destination.tree : null,
  );
}

/** A group that is created follows the source group, and a group that is emptied is removed. */
export function movePhotos(groups: ImportGroup[], move: PhotoMove): ImportGroup[] {
  const source = groups.find((group) => group.id === move.groupId);
  const target = groups.find((group) => isDestination(group, move.destination));
  if (source === undefined || source === target) {
    return groups;
  }
  const movedPhotos = source.photos.filter(({ id }) => move.photoIds.has(id));
  const remainder = { ...source, photos: source.photos.filter(({ id }) => !move.photoIds.has(id)) };

  return groups
    .flatMap((group) => {
      if (group === target) {
        return [{ ...group, photos: sortByTime([...group.photos, ...movedPhotos]) }];
      }
      if (group !== source) {
        return [group];
      }
      return target === undefined
        ? [remainder, createDestinationGroup(source, movedPhotos, move)]
        : [remainder];
    })
    .filter((group) => group.photos.length > 0);
}

/** Photos that were left out of a group rejoin it. */
export function includeGroup(groups: ImportGroup[], group: ImportGroup): ImportGroup[] {
  const origin = groups.find((other) => !other.isLeftOut && other.id === group.originGroupId);
  if (origin === undefined) {
    return updateGroup(groups, group.id, { isLeftOut: false });
  }
  return movePhotos(groups, {
    groupId: group.id,
    photoIds: new Set(group.photos.map(({ id }) => id)),
    destination: { kind: 'group', groupId: origin.id },
    newGroupId: group.id,
  });
}

export function listIncludedPhotos(groups: ImportGroup[]): ImportPhoto[] {
  return groups.flatMap((group) => (group.isLeftOut ? [] : group.photos));
}
