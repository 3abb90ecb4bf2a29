import { readFileSync } from 'node:fs';

import { paintScene } from '@test/generatedScenes';

import { writePhotoMetadata } from '@/features/photos/utils/writePhotoMetadata';

import { expect, type Phone } from './index';

const TREE_NAME = 'Garden oak';
/** Aligning and encoding use the processor for longer than a screen takes to appear. */
export const MEDIA_TIMEOUT = { timeout: 120_000 };

/** Imports `jpegs` as a new tree, one a month from January 2025, each with a position. */
export async function importTree(phone: Phone, jpegs: Uint8Array[]): Promise<void> {
  const { page } = phone;
  for (const [index, jpeg] of jpegs.entries()) {
    const tagged = writePhotoMetadata(jpeg, {
      takenAtLocal: new Date(Date.UTC(2025, index, 15, 10)).toISOString().slice(0, 19),
      utcOffsetMinutes: 0,
      location: { lat: 51.50736, lng: -0.12776 },
      photoId: `photo-${index}`,
    });
    await phone.addLibraryPhoto({ fileName: `photo-${index}.jpg`, bytes: Buffer.from(tagged) });
  }
  await phone.navigate('/import');
  for (const index of jpegs.keys()) {
    await page.getByRole('checkbox', { name: `photo-${index}.jpg` }).click();
  }
  await page.getByRole('button', { name: `Continue with ${jpegs.length} photos` }).click();
  await page.getByLabel('Name', { exact: true }).fill(TREE_NAME);
  await page.getByRole('button', { name: 'Save tree' }).click();
  await expect(page.getByRole('button', { name: 'Timelapse' })).toBeVisible();
}

/** Returns twelve hand-held photos of one red trunk, and last an unrelated close-up. */
export function paintHandHeldSeries(): Buffer[] {
  const handHeldPhotos = Array.from({ length: 12 }, (_, index) =>
    paintScene({
      season: (['spring', 'summer', 'winter'] as const)[index % 3],
      offset: {
        scale: 1 + 0.07 * Math.sin(3 * index),
        rotationDeg: 3 * Math.sin(5 * index),
        translateX: 0.05 * Math.sin(2 * index),
        translateY: 0.05 * Math.cos(7 * index),
      },
    }),
  );
  return [...handHeldPhotos, paintScene({ seed: 2, offset: { translateX: 0.25 } })];
}

/** Returns a photo for each EXIF orientation from 2 to 8. Upright, it has a red square top left. */
export function readOrientationPhotos(): Buffer[] {
  return [2, 3, 4, 5, 6, 7, 8].map((orientation) =>
    readFileSync(`test/fixtures/import-cases/orientation-${orientation}.jpg`),
  );
}
