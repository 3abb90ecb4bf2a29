import type { Locator, Page } from '@playwright/test';

import type { SampleTree } from '../dev/samples/sampleTree';
import { expect, test } from './harness';

const WITHOUT_LOCATION = { permissions: { location: 'denied' } } as const;

function buildTree(name: string, lat: number, lng: number): SampleTree {
  return { name, lat, lng, visits: [{ date: '2025-06-12' }] };
}

function getPin(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function getCenterX(locator: Locator): Promise<number> {
  const box = (await locator.boundingBox())!;
  return box.x + box.width / 2;
}

test('dragging from a pin moves the map and opens nothing', async ({ openPhone }) => {
  const { page } = await openPhone({
    trees: [buildTree('Old oak', 51.44, -2.64)],
    device: WITHOUT_LOCATION,
    context: { reducedMotion: 'reduce' },
  });
  const pin = getPin(page, 'Old oak');

  await pin.hover();
  const box = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x - 80, box.y, { steps: 20 });
  await page.mouse.up();

  await expect.poll(() => getCenterX(pin)).toBeLessThan(110);
  await expect(page.getByRole('button', { name: 'Open Old oak' })).toBeHidden();
});

test('a double tap zooms in around the tapped point', async ({ openPhone }) => {
  const { page } = await openPhone({
    trees: [buildTree('Old oak', 51.44, -2.64)],
    device: WITHOUT_LOCATION,
  });
  const pin = getPin(page, 'Old oak');
  await expect(pin).toBeVisible();

  await page.mouse.dblclick(145, 300);

  await expect.poll(() => getCenterX(pin)).toBeCloseTo(245, 0);
});

test('trees on both sides of the antimeridian are in view, and apart', async ({ openPhone }) => {
  const { page } = await openPhone({
    trees: [buildTree('West', -16.8, 179.9), buildTree('East', -16.8, -179.9)],
    device: WITHOUT_LOCATION,
  });

  await expect(getPin(page, 'West')).toBeInViewport({ ratio: 1 });
  await expect(getPin(page, 'East')).toBeInViewport({ ratio: 1 });
  const distance =
    (await getCenterX(getPin(page, 'East'))) - (await getCenterX(getPin(page, 'West')));
  expect(distance).toBeGreaterThan(100);
});

test('pressing a cluster zooms in until its trees are apart', async ({ openPhone }) => {
  const { page } = await openPhone({
    trees: [
      buildTree('Near oak', 51.44, -2.64),
      buildTree('Near ash', 51.4402, -2.6403),
      buildTree('Far elm', 51.38, -2.36),
    ],
    device: WITHOUT_LOCATION,
  });

  await page.getByRole('button', { name: 'and 1 more tree' }).click();

  await expect(getPin(page, 'Near oak')).toBeInViewport();
  await expect(getPin(page, 'Near ash')).toBeInViewport();
});
