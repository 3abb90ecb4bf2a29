import type { Page } from '@playwright/test';
import { paintScene } from '@test/generatedScenes';
import sharp from 'sharp';

import { expect, type Phone, test } from './harness';
import {
  importTree,
  MEDIA_TIMEOUT,
  paintHandHeldSeries,
  readOrientationPhotos,
} from './harness/photoSeries';

/** Where the two 3:4 photos of a side-by-side image are, in pixels, less their blended edge. */
const PHOTO = { lefts: [55, 1094], top: 55, width: 1011, height: 1348 };
const RIGHT = PHOTO.width - 1;
const BOTTOM = PHOTO.height - 1;

/** Returns the red, green and blue values of a pixel. */
type Photo = (x: number, y: number) => number[];

async function openThenAndNow(phone: Phone, jpegs: Buffer[]) {
  await importTree(phone, jpegs);
  await phone.page.getByRole('button', { name: 'Then & now' }).click();
}

/** Replaces one side with the photo at `index` of those that `importTree` was given. */
async function selectPhoto(page: Page, side: 'Then' | 'Now', index: number) {
  const date = new Date(2025, index, 15).toLocaleDateString('en-GB', { dateStyle: 'medium' });
  await page.getByRole('radio', { name: side }).click();
  await page.getByRole('button', { name: date }).click();
  await expect(page.getByRole('button', { name: `${side}: ${date}` })).toBeVisible();
}

async function shareImage(phone: Phone) {
  const shareButton = phone.page.getByRole('button', { name: 'Share image' });
  await expect(shareButton).toHaveAttribute('aria-busy', 'false');
  await phone.page.evaluate(() => window.device.setState({ sharedFiles: [] }));
  await shareButton.click();
  return (await phone.waitForSharedFile()).bytes;
}

/** Shares the side-by-side image, and returns its two photos. */
async function sharePhotos(phone: Phone): Promise<Photo[]> {
  const { data, info } = await sharp(await shareImage(phone))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return PHOTO.lefts.map((left) => (x, y) => [
    ...data.subarray(3 * ((PHOTO.top + y) * info.width + left + x)).subarray(0, 3),
  ]);
}

function isRed([red, green]: number[]) {
  return red > 180 && green < 90;
}

function findTrunkX(photo: Photo, y: number) {
  const columns = Array.from({ length: PHOTO.width }, (_, x) => x).filter((x) =>
    isRed(photo(x, y)),
  );
  return (columns[0] + columns.at(-1)) / 2;
}

/** A gap shows the card, which is white. A snowy twig is too, but is thinner than this run. */
function hasBlankCorner(photo: Photo) {
  const isBlank = (x: number, y: number) => Math.min(...photo(x, y)) > 235;
  const runPx = 40;
  return [0, RIGHT].some((x) =>
    [0, BOTTOM].some(
      (y) => isBlank(x, y) && (isBlank(Math.abs(x - runPx), y) || isBlank(x, Math.abs(y - runPx))),
    ),
  );
}

test('keeps the trunk steady in pairs of hand-held photos, with no blank edge', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openThenAndNow(phone, paintHandHeldSeries().slice(0, 12));

  for (let index = 0; index < 6; index++) {
    await selectPhoto(phone.page, 'Then', index);
    await selectPhoto(phone.page, 'Now', 11 - index);
    await expect(phone.page.getByText('Lined up', { exact: true })).toBeVisible(MEDIA_TIMEOUT);
    const [then, now] = await sharePhotos(phone);

    for (const y of [100, 1200]) {
      expect(Math.abs(findTrunkX(then, y) - findTrunkX(now, y))).toBeLessThan(6);
    }
    expect([then, now].map(hasBlankCorner)).toEqual([false, false]);
  }
});

test('flags an unrelated close-up, and does not warp it', async ({ openPhone }) => {
  const phone = await openPhone();
  await openThenAndNow(phone, paintHandHeldSeries().slice(-3));
  await expect(phone.page.getByText('Not lined up')).toBeVisible(MEDIA_TIMEOUT);

  const [, closeUp] = await sharePhotos(phone);

  expect(findTrunkX(closeUp, 100)).toBeCloseTo(PHOTO.width / 4, -1);
  expect(findTrunkX(closeUp, 1200)).toBeCloseTo(PHOTO.width / 4, -1);
});

test('shows photos of every EXIF orientation upright', async ({ openPhone }) => {
  const phone = await openPhone();
  await openThenAndNow(phone, readOrientationPhotos());

  const photos = await sharePhotos(phone);
  for (const [thenIndex, nowIndex] of [
    [1, 5],
    [2, 4],
    [3, 4],
  ]) {
    await selectPhoto(phone.page, 'Then', thenIndex);
    await selectPhoto(phone.page, 'Now', nowIndex);
    photos.push(...(await sharePhotos(phone)));
  }

  expect(photos.map((photo) => isRed(photo(40, 40)))).toEqual(Array(8).fill(true));
});

test('a stacked image of mixed portrait and landscape photos is 2160 px high and has no location', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openThenAndNow(phone, [paintScene(), paintScene({ seed: 2, width: 512, height: 384 })]);
  await phone.page.getByRole('radio', { name: 'Stacked' }).click();

  const { format, height, exif, xmp, iptc } = await sharp(await shareImage(phone)).metadata();

  expect({ format, height, exif, xmp, iptc }).toEqual({ format: 'jpeg', height: 2160 });
});
