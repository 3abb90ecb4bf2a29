import { expect, SAMPLE_TREES, test } from './harness';

test('a new tree and its photo survive a restart', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/add/camera' });
  const { page } = phone;
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Gate oak');
  await page.getByRole('button', { name: 'Save tree' }).click();
  await expect(page.getByRole('heading', { name: 'Gate oak' })).toBeVisible();

  await phone.launch('/trees');

  const photo = page.getByRole('button', { name: /^Gate oak, last visit/ }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a link to a visit scrolls the timeline to it', async ({ openPhone }) => {
  const phone = await openPhone({ trees: SAMPLE_TREES.slice(0, 1) });
  const { page } = phone;
  await phone.openTree('Dad’s oak');
  await page.getByRole('button', { name: 'Open photo from 9 August 2026' }).click();
  await page.waitForURL(/\/visit\//);
  const visitId = new URL(page.url()).pathname.split('/').at(-1);

  await phone.launch(`/tree/${await phone.getTreeId('Dad’s oak')}?visitId=${visitId}`);

  await expect(page.getByText('Came the long way round.')).toBeInViewport();
});

test('a swipe in the viewer shows the visit before', async ({ openPhone }) => {
  const phone = await openPhone({ trees: SAMPLE_TREES.slice(0, 1) });
  const { page } = phone;
  await phone.openTree('Dad’s oak');
  await page.getByRole('button', { name: 'Open the latest photo' }).click();
  await page.getByRole('slider', { name: 'Dad’s oak on 9 August 2026' }).hover();

  await page.mouse.move(370, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('16 May 2026')).toBeVisible();
});

test('a double tap in the viewer zooms in', async ({ openPhone }) => {
  const phone = await openPhone({ trees: SAMPLE_TREES.slice(0, 1) });
  const { page } = phone;
  await phone.openTree('Dad’s oak');
  await page.getByRole('button', { name: 'Open the latest photo' }).click();
  const gallery = page.getByRole('slider', { name: 'Dad’s oak on 9 August 2026' });

  await gallery.dblclick({ delay: 20 });

  const photo = gallery.locator('img').first();
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(1_000);
});
