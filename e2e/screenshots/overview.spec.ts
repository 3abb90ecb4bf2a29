import { readFile } from 'node:fs/promises';

import { captureScreen, expect, SAMPLE_TREES, test } from '../harness';

const DIRECTORY = 'screenshots/overview';
const SCREEN_NAMES = ['map', 'list', 'page', 'revisit', 'compare'];
const [OAK, CHERRY] = SAMPLE_TREES;

async function buildOverviewHtml(): Promise<string> {
  const images = await Promise.all(
    SCREEN_NAMES.map(async (name) => {
      const base64 = await readFile(`${DIRECTORY}/${name}-light.png`, 'base64');
      return `<img src="data:image/png;base64,${base64}">`;
    }),
  );
  return `<style>
    body { display: flex; gap: 20px; margin: 0; padding: 28px; background: #dad3c6 }
    img { flex: 1; min-width: 0; border-radius: 32px; box-shadow: 0 6px 18px rgb(0 0 0 / 16%) }
  </style>${images.join('')}`;
}

// The result, taken without DEV_PHOTO_DIRECTORY, is docs/images/overview.jpg.
test('five screens side by side', async ({ openPhone, browser }) => {
  test.slow();
  const phone = await openPhone({
    // The pine's pin would be half hidden by the preview card.
    trees: SAMPLE_TREES.filter(({ name }) => name !== 'Lookout pine'),
    time: new Date('2026-11-08T11:00:00Z'),
    device: { headingDeg: 100, pitchDeg: -4 },
    context: { deviceScaleFactor: 1.5 },
  });
  const { page } = phone;

  await page.getByRole('button', { name: 'Show my location' }).click();
  await page.getByRole('button', { name: OAK.name, exact: true }).click();
  await expect(page.getByRole('button', { name: `Open ${OAK.name}` })).toBeVisible();
  await captureScreen(page, 'map', ['light']);

  await page.getByRole('tab', { name: 'Trees' }).click();
  await page.getByRole('radio', { name: 'Due date' }).click();
  await expect(page.getByRole('button', { name: /^The hill cherry, / })).toBeInViewport();
  await expect(page.getByText(/^11 trees/)).toBeVisible();
  await captureScreen(page, 'list', ['light']);

  await phone.openTree(OAK.name);
  await expect(page.getByText('Alan Whitlock')).toBeVisible();
  await captureScreen(page, 'page', ['light']);

  await phone.openTree(OAK.name, '/revisit');
  await expect(page.getByText('Turn 10° left')).toBeVisible();
  await captureScreen(page, 'revisit', ['light']);

  await phone.openTree(CHERRY.name, '/compare');
  await page.getByRole('radio', { name: 'Then' }).click();
  await page.getByRole('button', { name: 'Visit on 20 Oct 2024' }).click();
  await expect(page.getByText('Lined up', { exact: true })).toBeVisible({ timeout: 240_000 });
  await captureScreen(page, 'compare', ['light']);

  const overviewPage = await browser.newPage({ viewport: { width: 1600, height: 690 } });
  await overviewPage.setContent(await buildOverviewHtml());
  await overviewPage.screenshot({ path: `${DIRECTORY}/overview.jpg`, quality: 88 });
  await overviewPage.close();
});
