import { expect, test } from '../harness';

const PHOTO_POSITION = { lat: 40.7812, lng: -73.9665, accuracyMeters: 5 };

test('an imported photo gives the tree its place and the visit its date', async ({ openPhone }) => {
  // In Seoul the photo's instant is already 1 January 2025.
  const phone = await openPhone({
    device: { position: null },
    context: { timezoneId: 'Asia/Seoul' },
  });
  const { page } = phone;
  await phone.addLibraryFiles(['test/fixtures/import-cases/new-years-eve.jpg']);

  await page.getByRole('button', { name: 'Add tree' }).click();
  await page.getByRole('button', { name: 'Import photos' }).click();
  await page.getByRole('checkbox', { name: 'new-years-eve.jpg' }).click();
  await page.getByRole('button', { name: 'Continue with 1 photo' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Park elm');
  await page.getByRole('button', { name: 'Save tree' }).click();

  await expect(page).toHaveURL(/\/tree\//);
  await expect(
    page.getByRole('button', { name: 'Open photo from 31 December 2024' }),
  ).toBeVisible();

  await phone.launch('/');
  await expect(page.getByRole('button', { name: 'Park elm' })).toBeInViewport();

  await phone.setState({ position: PHOTO_POSITION });
  await phone.openTree('Park elm', '/revisit');
  await expect(page.getByText(/\b0 m from the spot/)).toBeVisible();
});
