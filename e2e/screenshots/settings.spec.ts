import { captureScreen, expect, test } from '../harness';

test('onboarding, settings and an unknown link', async ({ openPhone }) => {
  const phone = await openPhone({ isFreshInstall: true, path: '/settings' });
  const { page } = phone;

  await expect(page.getByText('Meet a tree.')).toBeVisible();
  await captureScreen(page, 'welcome');
  await page.getByRole('button', { name: 'Start my diary' }).click();
  for (const permission of ['camera', 'location', 'notifications']) {
    await captureScreen(page, `permission-${permission}`);
    await page.getByRole('button', { name: 'Not now' }).click();
  }

  await page.getByLabel('Default reminder').selectOption('Monthly');
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Credits and licences' }).click();
  await expect(page.getByText('GeoNames')).toBeVisible();
  await captureScreen(page, 'credits');

  await phone.navigate('/settings/licenses');
  await expect(page.getByRole('button', { name: /^@/ }).first()).toBeVisible();
  await captureScreen(page, 'licenses');

  await phone.navigate('/no/such/page');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'not-found');
});
