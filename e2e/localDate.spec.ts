import { expect, test } from './harness';

test('the timeline, search and the review keep a photo on its own date in another time zone', async ({
  openPhone,
}) => {
  // In Seoul the photo's instant is already 1 January 2025.
  const phone = await openPhone({ context: { timezoneId: 'Asia/Seoul' } });
  const { page } = phone;
  await phone.addLibraryFiles(['test/fixtures/import-cases/new-years-eve.jpg']);
  await phone.navigate('/import');
  await page.getByRole('checkbox', { name: 'new-years-eve.jpg' }).click();
  await page.getByRole('button', { name: 'Continue with 1 photo' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Park elm');
  await page.getByRole('button', { name: 'Save tree' }).click();
  await expect(page).toHaveURL(/\/tree\//);

  await page.getByRole('button', { name: 'Open photo from 31 December 2024' }).click();
  await expect(page.getByText('23:30')).toBeVisible();

  await phone.launch('/review');
  await expect(page.getByRole('heading', { name: '2024 in trees' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'December: 1 visit' })).toBeVisible();

  await phone.navigate('/search');
  await page.getByRole('searchbox').fill('december 2024');
  await expect(page.getByRole('button', { name: /Park elm.*31 Dec 2024/ })).toBeVisible();
});
