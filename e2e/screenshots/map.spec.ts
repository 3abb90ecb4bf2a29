import { captureScreen, expect, SAMPLE_TREES, test } from '../harness';

test('map with trees', async ({ openPhone }) => {
  const phone = await openPhone({ trees: SAMPLE_TREES });
  const { page } = phone;
  await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
  await captureScreen(page, 'trees');

  await page.getByRole('button', { name: 'Show my location' }).click();
  await page.getByRole('button', { name: 'Dad’s oak', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Open Dad’s oak' })).toBeVisible();
  await captureScreen(page, 'preview-card');

  await phone.openTree('Dad’s oak', '/move-pin');
  await expect(page.getByText('Near Long Ashton')).toBeVisible();
  await page.mouse.click(120, 320);
  await expect(page.getByText(/moved \d+ m/)).toBeVisible();
  await captureScreen(page, 'pin-picker');
});

test('empty map without location', async ({ openPhone }) => {
  const { page } = await openPhone({ device: { permissions: { location: 'denied' } } });
  await expect(page.getByText('Start with one tree', { exact: true })).toBeVisible();
  await captureScreen(page, 'empty');

  await page.getByRole('button', { name: 'Show my location' }).click();
  await expect(page.getByText('Allow location to see where you are.')).toBeVisible();
  await captureScreen(page, 'location-denied');
});

test('trees at one point', async ({ openPhone }) => {
  const trees = SAMPLE_TREES.slice(0, 4).map((tree) => ({ ...tree, lat: 51.44, lng: -2.64 }));
  const { page } = await openPhone({ trees });

  await page.getByRole('button', { name: /3 more trees/ }).click();
  await expect(page.getByRole('heading', { name: '4 trees here' })).toBeInViewport();
  await captureScreen(page, 'same-point');
});
