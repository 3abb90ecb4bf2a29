import { fitCamera, REGION_ZOOM, WORLD_CAMERA } from '@/features/map/core';
import type { MapCamera } from '@/lib/platform';
import type { Coordinates } from '@/shared/types/geo';
import type { Size } from '@/shared/types/size';
import { getDistanceMeters } from '@/shared/utils/geo';

/** The map shows the trees within the first of these distances that reaches a neighbour. */
const NEARBY_DISTANCES_METERS = [15_000, 50_000, 200_000];
const MAX_FITTED_ZOOM = 16;

function listNearbyTrees(center: Coordinates, trees: Coordinates[]): Coordinates[] {
  for (const distanceMeters of NEARBY_DISTANCES_METERS) {
    const nearbyTrees = trees.filter((tree) => getDistanceMeters(center, tree) <= distanceMeters);
    if (nearbyTrees.some((tree) => tree !== center)) {
      return nearbyTrees;
    }
  }
  return [];
}

/** Centres on `center`, as closely as shows the trees near it. With no centre, shows the world. */
export function getCenteredCamera(
  center: Coordinates | undefined,
  trees: Coordinates[],
  size: Size,
): MapCamera {
  if (center === undefined) {
    return WORLD_CAMERA;
  }
  const nearbyTrees = listNearbyTrees(center, trees);
  // With each tree mirrored through the centre, the fit is symmetric around it.
  const mirroredTrees = nearbyTrees.map(({ lat, lng }) => ({
    lat: 2 * center.lat - lat,
    lng: 2 * center.lng - lng,
  }));
  const maxZoom = nearbyTrees.length > 1 ? MAX_FITTED_ZOOM : REGION_ZOOM;
  const { zoom } = fitCamera([center, ...nearbyTrees, ...mirroredTrees], size, maxZoom);
  return { lat: center.lat, lng: center.lng, zoom };
}
