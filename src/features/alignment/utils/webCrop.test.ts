import fc from 'fast-check';

import { getCropLayout, getPlacement } from './cropLayout';
import { normalizeSize } from './referenceFrames';

import { cropPair } from '../../../../server/src/web/compare/cropPair';

// The server is built without the app's source, so it has the crop rule for two photos of its own.

function createRange(min: number, max: number) {
  return fc.integer({ min: min * 997, max: max * 997 }).map((value) => value / 997);
}

function createPhoto(id: string) {
  const alignment = fc.record({
    scale: createRange(1, 2).map((value) => value * 0.7),
    rotationDeg: createRange(-20, 20),
    translateX: createRange(-1, 1).map((value) => value * 0.3),
    translateY: createRange(-1, 1).map((value) => value * 0.3),
    source: fc.constant('automatic'),
    referenceFrameId: fc.constantFrom('before', 'before', 'other'),
  });
  return fc.record({
    id: fc.constant(id),
    width: fc.constantFrom(2000, 3000, 4000),
    height: fc.constant(3000),
    alignment: fc.option(alignment),
  });
}

it("places the web's Compare photos where the app does", () => {
  const property = fc.property(createPhoto('before'), createPhoto('after'), (before, after) => {
    const layout = getCropLayout([before, after]);
    const crop = normalizeSize(before);

    const pairCrop = cropPair(before, after);

    expect(pairCrop.isLinedUp).toBe(layout.isLinedUp);
    for (const photo of [before, after]) {
      const { left, top, width, height, rotationDeg } = pairCrop[photo.id];
      expect(getPlacement(layout, photo.id).transform).toEqual({
        scale: expect.closeTo((width * crop.width) / normalizeSize(photo).width, 6),
        rotationDeg: expect.closeTo(rotationDeg, 6),
        translateX: expect.closeTo((left + width / 2 - 0.5) * crop.width, 6),
        translateY: expect.closeTo((top + height / 2 - 0.5) * crop.height, 6),
      });
    }
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
