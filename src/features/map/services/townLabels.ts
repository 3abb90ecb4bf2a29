import { listTowns } from '@/features/gazetteer/core';
import { projectCoordinates, type WorldPoint } from '@/shared/utils/mercator';

import { createScreenProjection, getMountedBounds, type Viewport } from '../utils/viewport';

// In points. A label starts at its town and runs to the right.
const LABEL_CHARACTER_WIDTH = 7;
const PIN_CLEARANCE = 40;

export interface TownLabel {
  key: string;
  name: string;
  point: WorldPoint;
}

/** The gazetteer keeps labels apart from each other; this keeps them out from under the pins. */
export function listTownLabels(viewport: Viewport, pinPoints: WorldPoint[]): TownLabel[] {
  const projectToScreen = createScreenProjection(viewport.camera);
  const pinOffsets = pinPoints.map(projectToScreen);

  function isClearOfPins({ name, point }: TownLabel): boolean {
    const { x, y } = projectToScreen(point);
    const right = x + name.length * LABEL_CHARACTER_WIDTH;
    return !pinOffsets.some(
      (pin) =>
        Math.abs(pin.y - y) < PIN_CLEARANCE &&
        pin.x > x - PIN_CLEARANCE &&
        pin.x < right + PIN_CLEARANCE,
    );
  }

  return listTowns(getMountedBounds(viewport), Math.floor(viewport.camera.zoom))
    .map((town) => ({
      key: `${town.lat},${town.lng}`,
      name: town.name,
      point: projectCoordinates(town),
    }))
    .filter(isClearOfPins);
}
