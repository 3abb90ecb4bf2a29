import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, SAMPLE_TREES, test } from '../harness';

const MAPLES = SAMPLE_TREES.find(({ name }) => name === 'The brook maples')!;
const STRIP_WIDTH = 24;

/** Returns the pixels of a narrow strip of the wipe, `fraction` of its width from the left. */
async function readStrip(page: Page, fraction: number) {
  const box = (await page.getByRole('slider').boundingBox())!;
  const clip = { x: box.x + box.width * fraction, y: box.y + 60, width: STRIP_WIDTH, height: 100 };
  return sharp(await page.screenshot({ clip }))
    .raw()
    .toBuffer();
}

test('dragging the handle wipes between two dated visits', async ({ openPhone }) => {
  const phone = await openPhone({
    trees: [
      {
        ...MAPLES,
        visits: [{ date: '2025-01-16' }, { date: '2025-07-27' }],
      },
    ],
  });
  const { page } = phone;
  await phone.openTree(MAPLES.name);
  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByText('16 Jan 2025', { exact: true })).toBeVisible();
  await expect(page.getByText('27 Jul 2025', { exact: true })).toBeVisible();
  const wipe = page.getByRole('slider');
  const box = (await wipe.boundingBox())!;
  const handle = page.getByTestId('wipe-handle');

  async function dragHandle(fraction: number) {
    const x = box.x + box.width * fraction;
    await page.mouse.move(x, box.y + box.height / 2, { steps: 4 });
    await expect
      .poll(async () => {
        const handleBox = (await handle.boundingBox())!;
        return handleBox.x + handleBox.width / 2;
      })
      .toBeCloseTo(x, -0.5);
  }

  await handle.hover();
  await page.mouse.down();
  await dragHandle(0.8);
  const winterStrip = await readStrip(page, 0.45);
  await dragHandle(0.2);
  const summerStrip = await readStrip(page, 0.45);
  await page.mouse.up();

  const differences = winterStrip.map((value, index) => Math.abs(value - summerStrip[index]!));
  const meanDifference = differences.reduce((sum, value) => sum + value, 0) / differences.length;
  expect(meanDifference).toBeGreaterThan(10);
  await expect(wipe).toHaveAttribute('aria-valuetext', '20% 16 Jan 2025, 80% 27 Jul 2025');
});
