import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import { clickButton, expect, test } from './harness';
import { importTree, readOrientationPhotos } from './harness/photoSeries';

const DATES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul'].map((month) => `15 ${month}`);

/** Lists the quarters of what `locator` shows that have red in them, also in a faint overlay. */
async function listRedQuarters(locator: Locator) {
  const { data, info } = await sharp(await locator.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const quarters = new Set<string>();
  for (let y = 0; y < info.height; y += 4) {
    for (let x = 0; x < info.width; x += 4) {
      const [red, green] = data.subarray(3 * (y * info.width + x));
      if (red - green > 60) {
        const row = y < info.height / 2 ? 'top' : 'bottom';
        quarters.add(`${row} ${x < info.width / 2 ? 'left' : 'right'}`);
      }
    }
  }
  return [...quarters];
}

async function createGreySceneUrl() {
  const image = sharp({ create: { width: 30, height: 40, channels: 3, background: 'grey' } });
  return `data:image/png;base64,${(await image.png().toBuffer()).toString('base64')}`;
}

test('the Revisit overlay shows every EXIF orientation upright', async ({ openPhone }) => {
  const phone = await openPhone({ device: { cameraSceneUrl: await createGreySceneUrl() } });
  const { page } = phone;
  await importTree(phone, readOrientationPhotos());
  await clickButton(phone, 'Revisit');

  for (const date of DATES) {
    await clickButton(phone, 'Choose the photo to line up with');
    await page.getByRole('radio', { name: date }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    const overlay = page.getByRole('img', { name: `Overlay of the photo from ${date}` });
    await expect.poll(() => listRedQuarters(overlay), date).toEqual(['top left']);
  }
});

test('Compare shows every EXIF orientation upright', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const photos = readOrientationPhotos();
  // One more visit follows, so that each orientation can be on the left of the divider.
  await importTree(phone, [...photos, photos[0]]);
  await clickButton(phone, 'Compare');

  for (const date of DATES) {
    await page.getByRole('button', { name: date }).click();
    await expect(page.getByRole('button', { name: `Then: ${date}` })).toBeVisible();

    const wipe = page.getByRole('slider', { name: 'Divider between the two photos' });
    await expect.poll(() => listRedQuarters(wipe), date).toEqual(['top left']);
  }
});
