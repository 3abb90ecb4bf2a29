import { expect, test } from '../harness';

test('searching "blossom" with the April and 2025 chips lists those visits', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    device: { network: 'offline' },
    trees: [
      {
        name: 'The hill cherry',
        species: 'Wild cherry',
        lat: 51.4689,
        lng: -2.6285,
        visits: [
          { date: '2024-04-13', note: 'Blossom in another year.' },
          { date: '2025-04-02', note: 'Tight buds.' },
          { date: '2025-04-06', note: 'The first blossom is out.' },
          { date: '2025-04-21', note: 'Blossom falling like snow.' },
          { date: '2025-05-05', note: 'The blossom is over.' },
        ],
      },
    ],
  });

  await page.getByRole('button', { name: 'Search your trees' }).click();
  await page.getByRole('searchbox').fill('blossom');
  await page.getByRole('checkbox', { name: 'April' }).click();
  await page.getByRole('checkbox', { name: '2025' }).click();

  await expect(page.getByRole('heading', { name: 'Visits · 2' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Blossom falling like snow.*21 Apr 2025/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /The first blossom is out.*6 Apr 2025/ }),
  ).toBeVisible();
});
