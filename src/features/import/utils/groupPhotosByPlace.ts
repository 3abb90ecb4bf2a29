import type { Coordinates } from '@/shared/types/geo';
import { getDistanceMeters, wrapLongitude } from '@/shared/utils/geo';

import type { ExistingTree, ImportGroup, ImportPhoto } from '../types';
import { createProximitySearch } from './createProximitySearch';

const SAME_TREE_RADIUS_METERS = 25;

type LocatedPhoto = Coordinates & { photo: ImportPhoto };

function listLocatedPhotos(photos: ImportPhoto[]): LocatedPhoto[] {
  return photos.flatMap((photo) => {
    const { lat, lng } = photo.capture;
    return lat === null || lng === null ? [] : [{ lat, lng, photo }];
  });
}

/** Averages offsets from `origin`, so that the result is right across the antimeridian. */
function getMeanLocation(origin: Coordinates, points: Coordinates[]): Coordinates {
  let latOffset = 0;
  let lngOffset = 0;
  for (const { lat, lng } of points) {
    latOffset += (lat - origin.lat) / points.length;
    lngOffset += wrapLongitude(lng - origin.lng) / points.length;
  }
  return { lat: origin.lat + latOffset, lng: wrapLongitude(origin.lng + lngOffset) };
}

export function sortByTime(photos: ImportPhoto[]): ImportPhoto[] {
  return [...photos].sort(({ capture: first }, { capture: second }) =>
    first.takenAt < second.takenAt ? -1 : Number(first.takenAt > second.takenAt),
  );
}

/** A new tree stands at the mean of its photos' locations. */
export function createGroup(
  id: string,
  photos: ImportPhoto[],
  tree: ExistingTree | null,
): ImportGroup {
  const points = tree === null ? listLocatedPhotos(photos) : [tree];
  const location = points[0] === undefined ? null : getMeanLocation(points[0], points);
  return { id, photos: sortByTime(photos), tree, name: '', location, isLeftOut: false };
}

function matchExistingTrees(
  points: LocatedPhoto[],
  trees: ExistingTree[],
): { photosByTree: Map<ExistingTree, ImportPhoto[]>; unmatchedPoints: LocatedPhoto[] } {
  const listNearbyTrees = createProximitySearch(trees, SAME_TREE_RADIUS_METERS);
  const photosByTree = new Map<ExistingTree, ImportPhoto[]>();
  const unmatchedPoints: LocatedPhoto[] = [];
  for (const point of points) {
    const [nearestTree] = listNearbyTrees(point).sort(
      (first, second) => getDistanceMeters(point, first) - getDistanceMeters(point, second),
    );
    if (nearestTree === undefined) {
      unmatchedPoints.push(point);
      continue;
    }
    const treePhotos = photosByTree.get(nearestTree) ?? [];
    treePhotos.push(point.photo);
    photosByTree.set(nearestTree, treePhotos);
  }
  return { photosByTree, unmatchedPoints };
}

/** A cluster grows once, around its mean, so an avenue of trees does not chain into one. */
function clusterPhotos(points: LocatedPhoto[]): ImportPhoto[][] {
  const listNearbyPoints = createProximitySearch(points, SAME_TREE_RADIUS_METERS);
  const unassigned = new Set(points);
  const clusters: ImportPhoto[][] = [];
  for (const seed of unassigned) {
    const members = listNearbyPoints(seed).filter((point) => unassigned.delete(point));
    if (members.length > 1) {
      const center = getMeanLocation(seed, members);
      members.push(...listNearbyPoints(center).filter((point) => unassigned.delete(point)));
    }
    clusters.push(members.map(({ photo }) => photo));
  }
  return clusters;
}

/** Returns the groups of existing trees, then those of new trees, then one for photos with no place. */
export function groupPhotosByPlace(photos: ImportPhoto[], trees: ExistingTree[]): ImportGroup[] {
  const { photosByTree, unmatchedPoints } = matchExistingTrees(listLocatedPhotos(photos), trees);
  const unlocatedPhotos = photos.filter(({ capture }) => capture.lat === null);
  const clusters = clusterPhotos(unmatchedPoints).sort(
    (first, second) => second.length - first.length,
  );
  return [
    ...[...photosByTree].map(([tree, treePhotos]) => createGroup(tree.id, treePhotos, tree)),
    ...clusters.map((cluster, index) => createGroup(`new-${index}`, cluster, null)),
    ...(unlocatedPhotos.length > 0 ? [createGroup('unlocated', unlocatedPhotos, null)] : []),
  ];
}
