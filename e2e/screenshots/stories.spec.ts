import type { Page } from '@playwright/test';

import { captureScreen, expect, type Phone, SAMPLE_TREES, test } from '../harness';

const [OAK, CHERRY] = SAMPLE_TREES.slice(0, 2).map((tree) => ({
  ...tree,
  visits: tree.visits.slice(-2),
}));

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, distance);
}

async function capturePublishing(owner: Phone) {
  const { page } = owner;
  await owner.openTree(OAK.name, '/share');
  await page.getByRole('button', { name: 'Sign in to publish' }).waitFor();
  await captureScreen(page, 'share-guest');
  await owner.signIn('Jo Whitlock');
  await page.getByRole('button', { name: 'Publish story' }).waitFor();
  await owner.syncNow();
  await owner.setState({ network: 'offline' });
  await clickButton(page, 'Publish story');
  await captureScreen(page, 'share-confirm');
  await clickButton(page, 'Publish');
  await page.getByText(/waiting to reach Leafback/).waitFor();
  await captureScreen(page, 'share-pending');
  await owner.setState({ network: 'wifi' });
  await page.getByRole('button', { name: 'Share the link' }).waitFor();
  await captureScreen(page, 'share-public');

  await owner.openTree(CHERRY.name, '/share');
  await page.getByRole('radio', { name: 'Exact' }).last().click();
  await captureScreen(page, 'share-exact');
  await clickButton(page, 'Publish story');
  await clickButton(page, 'Publish');
  await expect(page.getByRole('button', { name: 'Share the link' })).toBeVisible();
}

async function captureStory(viewer: Phone, treeId: string) {
  const { page } = viewer;
  await viewer.navigate(`/s/${treeId}`);
  await page.getByRole('button', { name: 'Follow tree' }).waitFor();
  await captureScreen(page, 'story');
  await clickButton(page, 'Follow tree');
  await captureScreen(page, 'story-sign-in');
  await clickButton(page, 'Not now');
  await viewer.signIn('Sam Okafor');
  await clickButton(page, 'Follow tree');
  await clickButton(page, /^Like/);
  await clickButton(page, 'Open the latest photo');
  await captureScreen(page, 'story-photo');
  await clickButton(page, 'Close');
  await clickButton(page, /^Compare/);
  await captureScreen(page, 'story-compare');
  await clickButton(page, 'Back');
  await clickButton(page, 'Follow Jo Whitlock');
  await page
    .getByText('Kept by')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'story-credits');
  await scrollBy(page, 650);
  await captureScreen(page, 'story-visits');
  await clickButton(page, 'Tree options');
  await captureScreen(page, 'story-menu');
  await clickButton(page, 'Report this story');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen(page, 'report');
  await clickButton(page, 'Send report');
  await page.getByText(/Your report has been sent/).waitFor();
  await clickButton(page, 'Back');
}

async function captureFollowing(viewer: Phone) {
  const { page } = viewer;
  await page
    .getByRole('button', { name: /^Dad’s oak, Jo/ })
    .first()
    .waitFor();
  await captureScreen(page, 'feed');
  await viewer.setState({ network: 'offline' });
  await captureScreen(page, 'feed-offline');
  await clickButton(page, 'Manage following');
  await captureScreen(page, 'offline');
  await viewer.setState({ network: 'wifi' });
  await page.getByRole('button', { name: `Following ${OAK.name}` }).waitFor();
  await captureScreen(page, 'follows');
  await page.getByRole('radio', { name: 'People' }).click();
  await clickButton(page, 'Jo Whitlock');
  await page.getByText('2 public stories').waitFor();
  await captureScreen(page, 'person');
  await clickButton(page, 'Options for Jo Whitlock');
  await clickButton(page, 'Block Jo Whitlock');
  await captureScreen(page, 'block');
  await clickButton(page, 'Block');
  await page.getByText('No public stories').waitFor();
  await clickButton(page, 'Back');
  await page.getByRole('radio', { name: 'Blocked' }).click();
  await page.getByRole('button', { name: 'Unblock Jo Whitlock' }).waitFor();
  await captureScreen(page, 'blocked');
  await clickButton(page, 'Back');
  await page.getByText('No visits yet').waitFor();
  await captureScreen(page, 'feed-empty');
}

test('sharing, stories and the feed', async ({ openPhone }) => {
  test.slow();
  const owner = await openPhone({ trees: [OAK, CHERRY] });
  await capturePublishing(owner);
  const treeId = await owner.getTreeId(OAK.name);
  await owner.page.close();

  const viewer = await openPhone({ path: '/following' });
  await viewer.page.getByText('Watch other trees grow').waitFor();
  await captureScreen(viewer.page, 'feed-signed-out');
  await captureStory(viewer, treeId);
  await captureFollowing(viewer);
  await viewer.navigate(`/s/${treeId}`);
  await viewer.page.getByText('Story not found').waitFor();
  await captureScreen(viewer.page, 'story-not-found');
});
