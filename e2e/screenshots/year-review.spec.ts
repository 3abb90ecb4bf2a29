import { captureScreen, expect, SAMPLE_TREES, test } from '../harness';

test('year review', async ({ openPhone }) => {
  const { page } = await openPhone({ trees: SAMPLE_TREES, path: '/review' });
  await expect(page.getByText('Month by month')).toBeVisible();
  await captureScreen(page, 'summary');

  await page.getByText('Month by month').hover();
  await page.mouse.wheel(0, 560);
  await expect(page.getByText('Every tree you met')).toBeInViewport();
  await captureScreen(page, 'trees');

  await page.getByRole('button', { name: 'Share the year' }).click();
  await expect(page.getByRole('button', { name: 'Share image' })).toBeVisible();
  await captureScreen(page, 'share');
});

test('empty year', async ({ openPhone }) => {
  const { page } = await openPhone({
    trees: [SAMPLE_TREES[0]],
    path: '/review',
    time: new Date('2027-01-10'),
  });

  await page.getByRole('button', { name: 'Year: 2026' }).click();
  await expect(page.getByRole('radio', { name: '2023' })).toBeInViewport();
  await captureScreen(page, 'year-picker');

  await page.getByRole('radio', { name: '2027' }).click();
  await expect(page.getByText('No visits in this year')).toBeVisible();
  await captureScreen(page, 'empty');
});
