import { captureScreen, expect, SAMPLE_TREES, test } from '../harness';

test('search', async ({ openPhone }) => {
  const { page } = await openPhone({ trees: SAMPLE_TREES, path: '/search' });
  await expect(page.getByRole('checkbox', { name: '2025' })).toBeVisible();
  await captureScreen(page, 'start');

  await page.getByRole('searchbox').fill('blossom');
  await expect(page.getByRole('heading', { name: /^Visits/ })).toBeVisible();
  await captureScreen(page, 'word');

  await page.getByRole('searchbox').fill('');
  await page.getByRole('checkbox', { name: '2025' }).click();
  await page.getByRole('checkbox', { name: 'April' }).click();
  await expect(page.getByRole('heading', { name: /^Trees/ })).toBeVisible();
  await captureScreen(page, 'period');

  await page.getByRole('searchbox').fill('baobab');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'no-results');
});
