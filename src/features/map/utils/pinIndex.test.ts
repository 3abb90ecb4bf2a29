import fc from 'fast-check';

import type { MapCamera } from '@/lib/platform';

import { createPinIndex, getExpansionCamera, type MapPin } from './pinIndex';
import { createScreenProjection } from './viewport';

const SIZE = { width: 390, height: 760 };

function buildPins(positions: [lat: number, lng: number][]): MapPin[] {
  return positions.map(([lat, lng], index) => ({
    id: `${index}`,
    label: `Tree ${index}`,
    thumbnailPath: null,
    lat,
    lng,
  }));
}

function listClusterIds(pins: MapPin[], camera: MapCamera) {
  const clusters = createPinIndex(pins).listClusters({ camera, size: SIZE });
  return clusters.map((cluster) => cluster.pins.map((pin) => pin.id));
}

const BRISTOL_AND_BATH = buildPins([
  [51.45, -2.59],
  [51.38, -2.36],
]);
const ACROSS_ANTIMERIDIAN = buildPins([
  [-16.8, 179.9],
  [-16.8, -179.9],
]);

describe('listClusters', () => {
  it('clusters nearby pins when zoomed out', () => {
    expect(listClusterIds(BRISTOL_AND_BATH, { lat: 51.4, lng: -2.5, zoom: 5 })).toEqual([
      ['0', '1'],
    ]);
  });

  it('separates them when zoomed in', () => {
    expect(listClusterIds(BRISTOL_AND_BATH, { lat: 51.4, lng: -2.5, zoom: 10 })).toEqual([
      ['0'],
      ['1'],
    ]);
  });

  it('leaves out pins far outside the viewport', () => {
    expect(listClusterIds(BRISTOL_AND_BATH, { lat: 51.38, lng: -2.36, zoom: 14 })).toEqual([['1']]);
  });

  it('clusters across the antimeridian', () => {
    expect(listClusterIds(ACROSS_ANTIMERIDIAN, { lat: -17, lng: 170, zoom: 4 })).toEqual([
      ['0', '1'],
    ]);
  });

  it('shows every pin once, in clusters that do not overlap', () => {
    const offset = fc.double({ min: -0.4, max: 0.4, noNaN: true });
    const camera = { lat: 10, lng: 0, zoom: 9 };
    const projectToScreen = createScreenProjection(camera);

    fc.assert(
      fc.property(
        fc.array(
          fc.tuple(
            offset.map((lat) => 10 + lat),
            offset,
          ),
          { size: 'medium' },
        ),
        (positions) => {
          const clusters = createPinIndex(buildPins(positions)).listClusters({
            camera,
            size: SIZE,
          });
          const offsets = clusters.map(({ point }) => projectToScreen(point));
          const gaps = offsets.flatMap((first, index) =>
            offsets
              .slice(index + 1)
              .map((second) =>
                Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)),
              ),
          );

          expect(clusters.flatMap((cluster) => cluster.pins)).toHaveLength(positions.length);
          expect(Math.min(...gaps)).toBeGreaterThan(63.99);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('getExpansionCamera', () => {
  const viewport = { camera: { lat: 0, lng: 0, zoom: 4 }, size: SIZE };

  it('fits a cluster across the antimeridian closely', () => {
    const camera = getExpansionCamera(ACROSS_ANTIMERIDIAN, viewport)!;

    expect(Math.abs(camera.lng)).toBeCloseTo(180);
    expect(camera.zoom).toBeCloseTo(10.6, 1);
  });

  it('returns null for pins at one point', () => {
    const pins = buildPins(Array(30).fill([51.45, -2.59]));

    expect(getExpansionCamera(pins, viewport)).toBeNull();
  });
});
