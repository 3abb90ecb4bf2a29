import type { MapCamera } from '@/lib/platform';
import type { Coordinates } from '@/shared/types/geo';
import { getWorldSize, projectCoordinates, type WorldPoint } from '@/shared/utils/mercator';

import { fitCamera, getMountedExtent, getWrappedDeltaX, MAX_ZOOM, type Viewport } from './viewport';

/** Pins that are closer than this many points on both axes would overlap, and form a cluster. */
const CLUSTER_DISTANCE = 64;
/** Clusters change at each multiple of this zoom. */
const ZOOM_STEP = 0.5;

export interface MapPin extends Coordinates {
  id: string;
  /** The name that a screen reader speaks. */
  label: string;
  /** Relative to the diary's directory; `null` if the pin has no photo on this device. */
  thumbnailPath: string | null;
}

/** One pin, or several at the position of the first. */
export interface PinCluster {
  point: WorldPoint;
  pins: [MapPin, ...MapPin[]];
}

export interface PinIndex {
  listClusters(viewport: Viewport): PinCluster[];
}

function findNeighbor(
  clustersByCell: Map<number, PinCluster>,
  point: WorldPoint,
  cellCount: number,
): PinCluster | undefined {
  const column = Math.floor(point.x * cellCount);
  const row = Math.floor(point.y * cellCount);
  for (let nearRow = row - 1; nearRow <= row + 1; nearRow++) {
    for (let nearColumn = column - 1; nearColumn <= column + 1; nearColumn++) {
      const cluster = clustersByCell.get(getCellKey(nearColumn, nearRow, cellCount));
      if (
        cluster !== undefined &&
        Math.abs(cluster.point.y - point.y) * cellCount < 1 &&
        Math.abs(getWrappedDeltaX(cluster.point.x, point.x)) * cellCount < 1
      ) {
        return cluster;
      }
    }
  }
  return undefined;
}

function getCellKey(column: number, row: number, cellCount: number): number {
  return row * cellCount + ((column + cellCount) % cellCount);
}

/** Merges each group into the first earlier one that it would overlap at `zoom`. */
function mergeClusters(groups: PinCluster[], zoom: number): PinCluster[] {
  // A cell is as wide as the distance between clusters, so it holds at most one.
  const cellCount = Math.floor(getWorldSize(zoom) / CLUSTER_DISTANCE);
  const clustersByCell = new Map<number, PinCluster>();
  for (const { point, pins } of groups) {
    const neighbor = findNeighbor(clustersByCell, point, cellCount);
    if (neighbor === undefined) {
      const key = getCellKey(
        Math.floor(point.x * cellCount),
        Math.floor(point.y * cellCount),
        cellCount,
      );
      clustersByCell.set(key, { point, pins: [...pins] });
    } else {
      neighbor.pins.push(...pins);
    }
  }
  return [...clustersByCell.values()];
}

function projectPins(pins: MapPin[]): PinCluster[] {
  return pins.map((pin) => ({ point: projectCoordinates(pin), pins: [pin] }));
}

/** Clusters each zoom step on first use. An earlier pin in `pins` represents its cluster. */
export function createPinIndex(pins: MapPin[]): PinIndex {
  const singlePins = projectPins(pins);
  const clustersByZoom = new Map<number, PinCluster[]>();

  function listClusters(viewport: Viewport): PinCluster[] {
    const zoom = Math.floor(viewport.camera.zoom / ZOOM_STEP) * ZOOM_STEP;
    const clusters = clustersByZoom.get(zoom) ?? mergeClusters(singlePins, zoom);
    clustersByZoom.set(zoom, clusters);

    const center = projectCoordinates(viewport.camera);
    const extent = getMountedExtent(viewport);
    return clusters.filter(
      ({ point }) =>
        Math.abs(point.y - center.y) <= extent.y &&
        Math.abs(getWrappedDeltaX(center.x, point.x)) <= extent.x,
    );
  }

  return { listClusters };
}

/** Returns a closer camera that shows `pins` apart, or `null` if no zoom separates them. */
export function getExpansionCamera(pins: MapPin[], { camera, size }: Viewport): MapCamera | null {
  if (mergeClusters(projectPins(pins), MAX_ZOOM).length < 2) {
    return null;
  }
  const fittedCamera = fitCamera(pins, size, MAX_ZOOM);
  return { ...fittedCamera, zoom: Math.max(fittedCamera.zoom, Math.floor(camera.zoom) + 1) };
}
