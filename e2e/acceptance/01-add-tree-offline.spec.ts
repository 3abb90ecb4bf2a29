import { expect, test } from '../harness';

test('a fresh offline install adds a tree from the camera to the Map and the List', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isFreshInstall: true, device: { network: 'offline' } });
  const { page } = phone;
  await page.getByRole('button', { name: 'Start my diary' }).click();
  for (const heading of [/same photo/, /own map/, /due a visit/]) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await page.getByRole('button', { name: 'Continue' }).click();
  }

  await page.getByRole('button', { name: 'Add tree' }).click();
  await page.getByRole('button', { name: /Take a photo/ }).click();
  await expect(page.getByText('Location found')).toBeVisible();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('The gate oak');
  await page.getByRole('button', { name: 'Save tree' }).click();
  await expect(page.getByRole('heading', { name: 'The gate oak' })).toBeVisible();
  await phone.launch('/');

  await page.getByRole('button', { name: 'The gate oak' }).click();
  await expect(page.getByText(/\b1 visit\b/)).toBeVisible();
  await page.getByRole('tab', { name: 'Trees' }).click();
  await expect(page.getByRole('button', { name: /The gate oak, last visit/ })).toBeVisible();
});
