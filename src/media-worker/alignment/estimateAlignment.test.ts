import sharp from 'sharp';

import { readGrayscale } from '@test/fakes/fakeMedia';
import { paintScene, type SceneOptions } from '@test/generatedScenes';

import { getCornerDistance, IDENTITY, resizeTransform } from '@/shared/utils/similarity';

import { estimateAlignment } from './estimateAlignment';

const PORTRAIT = { width: 384, height: 512 };
const OFFSET = { scale: 1.1, rotationDeg: -4, translateX: 0.08, translateY: -0.05 };

function paintGrayscale(options: SceneOptions, size = PORTRAIT) {
  return readGrayscale(paintScene({ ...size, ...options }), size);
}

async function measureErrorPx(moving: SceneOptions, size = PORTRAIT) {
  const alignment = estimateAlignment(
    await paintGrayscale({}, size),
    await paintGrayscale(moving, size),
  );
  const shortEdge = Math.min(size.width, size.height);
  const expected = resizeTransform({ ...IDENTITY, ...moving.offset }, shortEdge);
  return getCornerDistance(alignment, expected, size);
}

it('recovers scale, rotation and shift to within a pixel', async () => {
  expect(await measureErrorPx({ offset: OFFSET })).toBeLessThan(1);
});

it('matches a scene that leaves have partly covered', async () => {
  expect(await measureErrorPx({ offset: OFFSET, season: 'summer' })).toBeLessThan(2);
});

it('matches a scene in which snow reverses the contrast of half the edges', async () => {
  const errorPx = await measureErrorPx({ offset: OFFSET, season: 'winter' });

  expect(errorPx).toBeLessThan(2);
});

it.each([
  ['blurred', (photo) => photo.blur(4)],
  ['low-contrast', (photo) => photo.linear(0.08, 160)],
])('matches a %s photo', async (_, degrade) => {
  const jpeg = await degrade(sharp(paintScene({ offset: OFFSET }))).toBuffer();

  const alignment = estimateAlignment(
    await paintGrayscale({}),
    await readGrayscale(jpeg, PORTRAIT),
  );

  expect(getCornerDistance(alignment, resizeTransform(OFFSET, 384), PORTRAIT)).toBeLessThan(2);
});

it('matches a scene that fills only one corner of a plain sky', async () => {
  const paintCorner = async (options: SceneOptions) => {
    const image = await paintGrayscale(options);
    const isInCorner = (index: number) => index % 384 < 160 && index > 384 * 320;
    return {
      ...image,
      pixels: image.pixels.map((value, index) => (isInCorner(index) ? value : 160)),
    };
  };
  const offset = { scale: 1.04, rotationDeg: 2, translateX: 0.03, translateY: -0.02 };

  const alignment = estimateAlignment(await paintCorner({}), await paintCorner({ offset }));

  expect(getCornerDistance(alignment, resizeTransform(offset, 384), PORTRAIT)).toBeLessThan(2);
});

it('returns null for the mirror image of a scene', async () => {
  const mirrored = await readGrayscale(await sharp(paintScene()).flop().toBuffer(), PORTRAIT);

  expect(estimateAlignment(await paintGrayscale({}), mirrored)).toBeNull();
});

it('matches images with an odd height', async () => {
  expect(await measureErrorPx({ offset: OFFSET }, { width: 512, height: 341 })).toBeLessThan(1);
});

it('returns null for an unrelated scene', async () => {
  const [reference, moving] = [await paintGrayscale({}), await paintGrayscale({ seed: 2 })];

  expect(estimateAlignment(reference, moving)).toBeNull();
});

it('returns null for a featureless image', () => {
  const image = { width: 128, height: 96, pixels: new Uint8Array(128 * 96).fill(200) };

  expect(estimateAlignment(image, image)).toBeNull();
});

it('returns null for a narrow panorama', async () => {
  const image = await paintGrayscale({}, { width: 512, height: 20 });

  expect(estimateAlignment(image, image)).toBeNull();
});

it('rejects images of different sizes', () => {
  const pixels = new Uint8Array(6);

  expect(() =>
    estimateAlignment({ width: 2, height: 3, pixels }, { width: 3, height: 2, pixels }),
  ).toThrow('moving is 3×2, but reference is 2×3');
});
