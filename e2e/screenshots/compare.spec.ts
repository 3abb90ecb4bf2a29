import { captureScreen, expect, SAMPLE_TREES, test } from '../harness';

const maples = SAMPLE_TREES.find(({ name }) => name === 'The brook maples')!;
const LONG_NAME =
  'The enormous old beech at the far end of the lane behind my grandmother’s cottage';

test('Compare and then-and-now', async ({ openPhone }) => {
  const phone = await openPhone({
    trees: [
      maples,
      {
        name: LONG_NAME,
        lat: 51.4,
        lng: -2.6,
        visits: [{ date: '2025-01-16' }, { date: '2025-07-27' }],
      },
      { name: 'Sapling', lat: 51.5, lng: -2.5, visits: [{ date: '2026-05-01' }] },
    ],
  });
  const { page } = phone;
  const shareButton = page.getByRole('button', { name: 'Share image' });

  await phone.openTree(maples.name, '/compare');
  await page.getByRole('radio', { name: 'Now' }).click();
  await page.getByRole('button', { name: 'Visit on 27 Jul 2025' }).click();
  await expect(page.getByText(/^(Not l|L)ined up$/)).toBeVisible();
  await captureScreen(page, 'compare');

  await page.getByRole('button', { name: 'Share then & now' }).click();
  await page.getByRole('radio', { name: 'Side by side' }).click();
  await expect(shareButton).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'side-by-side');
  await page.getByRole('radio', { name: 'Stacked' }).click();
  await expect(shareButton).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'stacked');

  await phone.openTree(LONG_NAME, '/then-and-now');
  await expect(page.getByRole('img', { name: /16 Jan 2025/ })).toBeVisible();
  await expect(shareButton).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'long-name');

  await phone.openTree('Sapling', '/compare');
  await expect(page.getByText('It takes two visits')).toBeVisible();
  await captureScreen(page, 'one-visit');
});
