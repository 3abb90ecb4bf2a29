import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { writePhotoMetadata } from '@/features/photos/utils/writePhotoMetadata';

import { paintScene, type SceneOptions } from '../test/generatedScenes';
import { expect, type Phone, test } from './harness';

const TREE = {
  name: 'Thicket',
  lat: 51.4,
  lng: -2.6,
  visits: [{ date: '2024-06-01' }] as [{ date: string }],
};
/** Where the two photos of a side-by-side image are, in pixels. */
const PHOTO = { lefts: [54, 1093], top: 54, width: 1013 };

function createScenePhoto(day: string, scene: SceneOptions) {
  const location = { lat: TREE.lat, lng: TREE.lng };
  const metadata = { takenAtLocal: `${day}T10:00:00`, utcOffsetMinutes: 0, location, photoId: day };
  return Buffer.from(writePhotoMetadata(paintScene(scene), metadata));
}

/** Adds `photos` to `TREE` as visits, and opens Compare. */
async function importPhotos(phone: Phone, photos: Buffer[]) {
  for (const [index, bytes] of photos.entries()) {
    await phone.addLibraryPhoto({ fileName: `photo-${index}.jpg`, bytes });
  }
  await phone.openTree(TREE.name);
  await phone.navigate(`/import?treeId=${await phone.getTreeId(TREE.name)}`);
  for (const index of photos.keys()) {
    await phone.page.getByRole('checkbox', { name: `photo-${index}.jpg` }).click();
  }
  await phone.page.getByRole('button', { name: /^Add \d+ photo/ }).click();
  await expect(phone.page.getByRole('button', { name: 'Compare' })).toBeVisible();
  await phone.openTree(TREE.name, '/compare');
}

async function shareImage(phone: Phone, arrangement: string) {
  await phone.page.getByRole('button', { name: 'Share then & now' }).click();
  await phone.page.getByRole('radio', { name: arrangement }).click();
  const shareButton = phone.page.getByRole('button', { name: 'Share image' });
  await expect(shareButton).toHaveAttribute('aria-busy', 'false');
  await shareButton.click();
  const { bytes } = await phone.waitForSharedFile();
  await writeFile(test.info().outputPath('then-and-now.jpg'), bytes);
  return bytes;
}

/** Returns the x offsets of the red pixels in row `y` of the photo at `left`. */
async function findRedOffsets(image: Buffer, left: number, y: number) {
  const row = await sharp(image)
    .extract({ left, top: PHOTO.top + y, width: PHOTO.width, height: 1 })
    .raw()
    .toBuffer();
  return Array.from({ length: PHOTO.width }, (_, x) => x).filter(
    (x) => row[3 * x]! > 180 && row[3 * x + 1]! < 90,
  );
}

test('the trunk of two hand-held photos is at the same place in both halves', async ({
  openPhone,
}) => {
  const phone = await openPhone({ trees: [TREE] });
  await importPhotos(phone, [
    createScenePhoto('2020-01-16', { season: 'winter' }),
    createScenePhoto('2026-07-27', {
      season: 'summer',
      offset: { translateX: 0.08, rotationDeg: 4 },
    }),
  ]);
  await expect(phone.page.getByText('Lined up', { exact: true })).toBeVisible();

  const image = await shareImage(phone, 'Side by side');

  for (const y of [100, 1100]) {
    const [thenOffsets, nowOffsets] = await Promise.all(
      PHOTO.lefts.map((left) => findRedOffsets(image, left, y)),
    );
    expect(Math.abs(thenOffsets![0]! - nowOffsets![0]!)).toBeLessThan(10);
  }
});

test('a photo with an orientation tag is upright in the image', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [{ ...TREE, visits: [{ date: '2026-06-01' }] }] });
  await importPhotos(phone, [await readFile('test/fixtures/import-cases/orientation-6.jpg')]);

  const image = await shareImage(phone, 'Side by side');

  expect(await findRedOffsets(image, PHOTO.lefts[0]!, 40)).toContain(40);
});

test('a stacked image of a portrait and a landscape photo is 2160 px high and has no tags', async ({
  openPhone,
}) => {
  const phone = await openPhone({ trees: [TREE] });
  await importPhotos(phone, [
    createScenePhoto('2020-01-16', { seed: 1 }),
    createScenePhoto('2026-07-27', { seed: 2, width: 512, height: 384 }),
  ]);

  const { format, height, exif, xmp } = await sharp(await shareImage(phone, 'Stacked')).metadata();

  expect({ format, height, exif, xmp }).toEqual({
    format: 'jpeg',
    height: 2160,
    exif: undefined,
    xmp: undefined,
  });
});
