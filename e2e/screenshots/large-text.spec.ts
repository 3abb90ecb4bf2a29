import { captureScreen, expect, test } from '../harness';
import { MAIN_SCREEN_TREES, visitMainScreens } from '../harness/visitMainScreens';

const device = { fontScale: 2 };

test('main screens at 200% text', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone({ trees: MAIN_SCREEN_TREES, device });

  await visitMainScreens(phone, (name) => captureScreen(phone.page, name, ['light']));
});

test('first launch at 200% text', async ({ openPhone }) => {
  const { page } = await openPhone({ isFreshInstall: true, device });
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await expect(page.getByText('Start my diary')).toBeVisible();
  await captureScreen(page, 'welcome', ['light']);

  await pressButton('Start my diary');
  await captureScreen(page, 'permission', ['light']);

  for (const heading of [/same photo/, /own map/, /due a visit/]) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await pressButton('Continue');
  }
  await expect(page.getByText('Start with one tree', { exact: true })).toBeVisible();
  await captureScreen(page, 'map-empty', ['light']);

  await pressButton('Add tree');
  await pressButton(/Take a photo/);
  await expect(page.getByText('Location found')).toBeVisible();
  await captureScreen(page, 'new-tree-camera', ['light']);

  await pressButton('Take photo');
  await expect(page.getByRole('button', { name: 'Save tree' })).toBeVisible();
  await captureScreen(page, 'new-tree-form', ['light']);
});
