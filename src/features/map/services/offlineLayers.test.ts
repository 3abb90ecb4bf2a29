import { projectCoordinates } from '@/shared/utils/mercator';

import { listTownLabels } from './townLabels';
import { getTileWater, listWaterTiles } from './waterTiles';

function createViewport(lat: number, lng: number, zoom: number) {
  return { camera: { lat, lng, zoom }, size: { width: 390, height: 760 } };
}

function listTileKinds(lat: number, lng: number, zoom: number) {
  return new Set(
    listWaterTiles(createViewport(lat, lng, zoom)).map((tile) => getTileWater(tile).kind),
  );
}

describe('water tiles', () => {
  it.each([
    ['the coast at Bristol', 51.45, -2.59, ['coast']],
    ['open sea in the Atlantic', 30, -45, ['sea']],
    ['no water in the Sahara', 23, 10, []],
  ])('show %s', (_description, lat, lng, expectedKinds) => {
    expect(listTileKinds(lat, lng, 9)).toEqual(new Set(expectedKinds));
  });

  it('continue on the other side of the antimeridian', () => {
    const columns = listWaterTiles(createViewport(-17, 180, 6)).map((tile) => tile.column);

    expect(new Set(columns)).toEqual(new Set([62, 63, 0, 1]));
  });

  it('are left out where the coastline is too coarse', () => {
    expect(listWaterTiles(createViewport(51.45, -2.59, 14))).toEqual([]);
  });
});

describe('town labels', () => {
  const viewport = createViewport(51.45, -2.59, 9);

  it('name the towns in view', () => {
    expect(listTownLabels(viewport, []).map((label) => label.name)).toContain('Bristol');
  });

  it('leave out a name that a pin would cover', () => {
    const labels = listTownLabels(viewport, [projectCoordinates(viewport.camera)]);

    expect(labels.map((label) => label.name)).not.toContain('Bristol');
  });
});
