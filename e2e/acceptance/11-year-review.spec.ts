import { writeFile } from 'node:fs/promises';

import exifr from 'exifr';
import sharp from 'sharp';

import type { SampleTree } from '../../dev/samples/sampleTree';
import { expect, test } from '../harness';

const COLLAGE_AREA = { left: 30, top: 70, width: 160, height: 160 };
const TREES: SampleTree[] = [
  {
    name: 'Old oak',
    species: 'English oak',
    lat: 51.44,
    lng: -2.64,
    visits: [{ date: '2024-07-14' }, { date: '2025-04-19' }, { date: '2025-10-25' }],
  },
  {
    name: 'The hill cherry',
    species: 'Wild cherry',
    lat: 51.47,
    lng: -2.63,
    visits: [{ date: '2025-04-21' }],
  },
  {
    name: 'Park maple',
    species: 'Sugar maple',
    lat: 51.48,
    lng: -2.59,
    visits: [{ date: '2025-10-22' }],
  },
];

test('a year with 3 trees shows 3 trees and its visit count', async ({ openPhone }) => {
  const { page } = await openPhone({ trees: TREES });

  await page.getByRole('tab', { name: 'Review' }).click();

  await expect(page.getByRole('heading', { name: '2025 in trees' })).toBeVisible();
  await expect(page.getByRole('group', { name: '3 trees met' })).toBeVisible();
  await expect(page.getByRole('group', { name: '4 visits' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Most visited Old oak 2 visits/i })).toBeVisible();
});

test('the year is shared as an image with its photos and without a location', async ({
  openPhone,
}) => {
  const phone = await openPhone({ trees: TREES, path: '/review' });

  await phone.page.getByRole('button', { name: 'Share the year' }).click();
  const shareButton = phone.page.getByRole('button', { name: 'Share image' });
  await expect(shareButton).toHaveAttribute('aria-busy', 'false');
  await shareButton.click();

  const file = await phone.waitForSharedFile();
  expect(file).toMatchObject({ fileName: '2025-in-trees.jpg', mimeType: 'image/jpeg' });
  expect(await exifr.gps(file.bytes)).toBeUndefined();
  await writeFile(test.info().outputPath(file.fileName), file.bytes);
  const collage = await sharp(file.bytes).extract(COLLAGE_AREA).toBuffer();
  expect((await sharp(collage).stats()).entropy).toBeGreaterThan(4);
});
