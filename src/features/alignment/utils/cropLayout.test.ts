import fc from 'fast-check';

import { IDENTITY, invertTransform, listCorners, transformPoint } from '@/shared/utils/similarity';

import { getCropLayout, getPlacement } from './cropLayout';
import { normalizeSize } from './referenceFrames';

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };

function buildPhoto(id, transform = null, size = PORTRAIT, referenceFrameId = 'first') {
  const alignment = transform && {
    ...IDENTITY,
    ...transform,
    source: 'automatic',
    referenceFrameId,
  };
  return { id, ...size, alignment };
}

it("uses the first photo's aspect ratio", () => {
  const layout = getCropLayout([buildPhoto('first', null, LANDSCAPE), buildPhoto('second')]);

  expect(layout.aspectRatio).toBeCloseTo(4 / 3);
});

it('centre-crops a landscape photo into a portrait layout', () => {
  const layout = getCropLayout([buildPhoto('first'), buildPhoto('second', null, LANDSCAPE)]);

  expect(getPlacement(layout, 'second')).toEqual({
    transform: { scale: 4 / 3, rotationDeg: 0, translateX: 0, translateY: 0 },
    isLinedUp: false,
  });
});

it('crops two shifted photos to the area that they share', () => {
  const layout = getCropLayout([buildPhoto('first'), buildPhoto('second', { translateX: 0.2 })]);

  expect(layout.isLinedUp).toBe(true);
  expect(getPlacement(layout, 'first').transform).toMatchObject({
    scale: expect.closeTo(1.25),
    translateX: expect.closeTo(-0.125),
  });
  expect(getPlacement(layout, 'second').transform.translateX).toBeCloseTo(0.125);
});

it('keeps the first photo upright', () => {
  const layout = getCropLayout([buildPhoto('second', { rotationDeg: 5 }), buildPhoto('first')]);

  expect(getPlacement(layout, 'second').transform.rotationDeg).toBeCloseTo(0);
  expect(getPlacement(layout, 'first').transform.rotationDeg).toBeCloseTo(-5);
});

it('does not combine transforms from different frames', () => {
  const layout = getCropLayout([
    buildPhoto('a', { translateX: 0.1 }),
    buildPhoto('b', { translateX: 0.2 }, PORTRAIT, 'other'),
  ]);

  expect(layout.isLinedUp).toBe(false);
  expect(getPlacement(layout, 'a').transform).toEqual(IDENTITY);
});

it('flags an unrelated first photo and lines up the rest', () => {
  const layout = getCropLayout([
    buildPhoto('close-up'),
    buildPhoto('first'),
    buildPhoto('second', { rotationDeg: 3 }),
  ]);

  expect([...layout.placements.values()].map(({ isLinedUp }) => isLinedUp)).toEqual([
    false,
    true,
    true,
  ]);
});

it('falls back to the centre crop when the photos barely overlap', () => {
  const layout = getCropLayout([buildPhoto('first'), buildPhoto('second', { translateX: 0.9 })]);

  expect(layout.isLinedUp).toBe(false);
});

it('never shows a blank edge', () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  const transforms = fc.record({
    scale: createRange(0.5, 2),
    rotationDeg: createRange(-45, 45),
    translateX: createRange(-0.5, 0.5),
    translateY: createRange(-0.5, 0.5),
  });
  const inputs = fc.tuple(fc.option(transforms), fc.constantFrom(PORTRAIT, LANDSCAPE));

  fc.assert(
    fc.property(fc.array(inputs, { minLength: 1, maxLength: 5 }), (entries) => {
      const photos = entries.map(([transform, size], index) =>
        buildPhoto(`${index}`, transform, size),
      );
      const layout = getCropLayout(photos);
      for (const photo of photos) {
        const inverse = invertTransform(getPlacement(layout, photo.id).transform);
        for (const corner of listCorners(normalizeSize(photos[0]))) {
          const { x, y } = transformPoint(inverse, corner);
          expect(Math.abs(x)).toBeLessThan(normalizeSize(photo).width / 2 + 1e-9);
          expect(Math.abs(y)).toBeLessThan(normalizeSize(photo).height / 2 + 1e-9);
        }
      }
    }),
    { seed: 1 },
  );
});
