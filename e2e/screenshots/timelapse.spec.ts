import { paintScene } from '@test/generatedScenes';

import { captureScreen, expect, SAMPLE_TREES, test } from '../harness';
import { importTree, MEDIA_TIMEOUT } from '../harness/photoSeries';

const TREE_NAME = 'The brook maples';
const TREES = SAMPLE_TREES.filter(({ name }) => [TREE_NAME, 'The reading beech'].includes(name));

test('timelapse', async ({ openPhone }) => {
  const phone = await openPhone({ trees: TREES, context: { reducedMotion: 'reduce' } });
  const { page } = phone;
  const makeButton = page.getByRole('button', { name: 'Make timelapse' });
  await phone.openTree(TREE_NAME, '/timelapse');
  await expect(makeButton).toBeVisible();
  await captureScreen(page, 'lining-up');
  await expect(page.getByText('Lining up')).toBeHidden(MEDIA_TIMEOUT);
  await captureScreen(page, 'lined-up');

  await page.getByRole('button', { name: 'Clear' }).click();
  await captureScreen(page, 'none-chosen');
  await page.getByRole('button', { name: 'Select all' }).click();

  await phone.setState({ freeByteCount: 100_000_000 });
  await makeButton.click();
  await expect(page.getByText(/200 MB/)).toBeVisible();
  await captureScreen(page, 'low-storage');

  await phone.setState({ freeByteCount: 1_000_000_000 });
  await makeButton.click();
  await captureScreen(page, 'progress');
  await expect(page.getByRole('button', { name: 'Share video' })).toBeVisible(MEDIA_TIMEOUT);
  await page.waitForFunction(() => (document.querySelector('video')?.readyState ?? 0) >= 2);
  await captureScreen(page, 'video');

  await phone.openTree('The reading beech', '/timelapse');
  await expect(page.getByText('A timelapse needs 3 visits')).toBeVisible();
  await captureScreen(page, 'too-few-visits');
});

test('timelapse with a photo that is not lined up', async ({ openPhone }) => {
  const phone = await openPhone();
  const seasons = ['spring', 'summer', 'winter'] as const;
  await importTree(phone, [
    ...seasons.map((season) => paintScene({ season })),
    paintScene({ seed: 2 }),
  ]);
  await phone.page.getByRole('button', { name: 'Timelapse' }).click();
  await expect(phone.page.getByText('1 photo isn’t lined up')).toBeVisible(MEDIA_TIMEOUT);
  await captureScreen(phone.page, 'not-lined-up');
});

test('manual alignment', async ({ openPhone }) => {
  const phone = await openPhone({ trees: TREES });
  const { page } = phone;
  await phone.openTree(TREE_NAME, '/compare');
  await page.getByRole('button', { name: 'Line up by hand' }).click();
  await expect(page.getByRole('button', { name: 'Move left' })).toBeVisible();
  await captureScreen(page, 'align');

  await page.mouse.move(150, 300);
  await page.mouse.down();
  await page.mouse.move(190, 330, { steps: 5 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Turn clockwise' }).click({ clickCount: 6 });
  await captureScreen(page, 'align-adjusted');

  await phone.navigate('/visit/unknown/align');
  await expect(page.getByText('This visit isn’t here')).toBeVisible();
  await captureScreen(page, 'align-missing');
});
