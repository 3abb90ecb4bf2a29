import type { Page, Route } from '@playwright/test';

import { captureScreen, clickButton, expect, type Phone, SAMPLE_TREES, test } from '../harness';
import { createInviteLink, joinTree } from '../harness/inviteSteps';

const [OAK, CHERRY] = SAMPLE_TREES.slice(0, 2).map((tree) => ({
  ...tree,
  visits: tree.visits.slice(-2),
}));

async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, distance);
}

async function waitForToast(page: Page, message: RegExp) {
  await page.getByText(message).waitFor();
  await page.getByText(message).waitFor({ state: 'hidden' });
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
  await clickButton(owner, 'Publish story');
  await captureScreen(page, 'share-confirm');
  await clickButton(owner, 'Publish');
  await page.getByText(/waiting to reach Leafback/).waitFor();
  await captureScreen(page, 'share-pending');
  await owner.setState({ network: 'wifi' });
  await page.getByRole('button', { name: 'Share the link' }).waitFor();
  await captureScreen(page, 'share-public');

  await owner.openTree(CHERRY.name, '/share');
  await page.getByRole('radio', { name: 'Exact' }).last().click();
  await captureScreen(page, 'share-exact');
  await clickButton(owner, 'Publish story');
  await clickButton(owner, 'Publish');
  await expect(page.getByRole('button', { name: 'Share the link' })).toBeVisible();
}

async function captureStory(viewer: Phone, treeId: string) {
  const { page } = viewer;
  await viewer.navigate(`/s/${treeId}`);
  await page.getByRole('button', { name: 'Follow tree' }).waitFor();
  await captureScreen(page, 'story');
  await clickButton(viewer, 'Follow tree');
  await captureScreen(page, 'story-sign-in');
  await clickButton(viewer, 'Not now');
  await viewer.signIn('Sam Okafor');
  await clickButton(viewer, 'Follow tree');
  await clickButton(viewer, /^Like/);
  await clickButton(viewer, 'Open the latest photo');
  await captureScreen(page, 'story-photo');
  await clickButton(viewer, 'Close');
  await clickButton(viewer, /^Compare/);
  await captureScreen(page, 'story-compare');
  await clickButton(viewer, 'Back');
  await clickButton(viewer, 'Follow Jo Whitlock');
  await page.getByRole('button', { name: 'Following Jo Whitlock' }).waitFor();
  await page
    .getByText('Kept by')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'story-credits');
  await scrollBy(page, 650);
  await captureScreen(page, 'story-visits');
  await clickButton(viewer, 'Tree options');
  await captureScreen(page, 'story-menu');
  await clickButton(viewer, 'Report this story');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen(page, 'report');
  await clickButton(viewer, 'Send report');
  await waitForToast(page, /Your report has been sent/);
  await clickButton(viewer, 'Back');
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
  await clickButton(viewer, 'Manage following');
  await captureScreen(page, 'offline');
  await viewer.setState({ network: 'wifi' });
  await page.getByRole('button', { name: `Following ${OAK.name}` }).waitFor();
  await captureScreen(page, 'follows');
  await page.getByRole('radio', { name: 'People' }).click();
  await clickButton(viewer, 'Jo Whitlock');
  await page.getByText('2 public stories').waitFor();
  await captureScreen(page, 'person');
  await clickButton(viewer, 'Options for Jo Whitlock');
  await clickButton(viewer, 'Block Jo Whitlock');
  await captureScreen(page, 'block');
  await clickButton(viewer, 'Block');
  await waitForToast(page, /is blocked/);
  await captureScreen(page, 'person-not-found');
  await clickButton(viewer, 'Back');
  await page.getByRole('radio', { name: 'Blocked' }).click();
  await page.getByRole('button', { name: 'Unblock Jo Whitlock' }).waitFor();
  await captureScreen(page, 'blocked');
  await clickButton(viewer, 'Back');
  await page.getByText('No visits yet').waitFor();
  await captureScreen(page, 'feed-empty');
}

async function captureExactStory(viewer: Phone, treeId: string) {
  const { page } = viewer;
  const heldRoutes: Route[] = [];
  const holdRequest = (route: Route) => void heldRoutes.push(route);
  await page.context().route(`**/stories/${treeId}`, holdRequest);
  await viewer.navigate(`/s/${treeId}`);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await captureScreen(page, 'story-loading');
  await heldRoutes[0].abort();
  await page.context().unroute(`**/stories/${treeId}`);
  await page.getByText('This didn’t load').waitFor();
  await captureScreen(page, 'story-error');
  await clickButton(viewer, 'Try again');
  await page
    .getByText('Kept by')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'story-exact');
  await clickButton(viewer, 'Back');
}

async function captureKeeperViews(owner: Phone, keeper: Phone) {
  await owner.openTree(CHERRY.name, '/invite');
  await keeper.navigate(await createInviteLink(owner));
  await joinTree(keeper);
  await clickButton(keeper, 'Share');
  await keeper.page.getByRole('button', { name: 'Share the link' }).waitFor();
  await captureScreen(keeper.page, 'share-keeper');
  await owner.openTree(CHERRY.name, '/share');
  await owner.page.getByRole('radio', { name: /^Private/ }).click();
  await owner.page.getByRole('button', { name: 'Publish story' }).waitFor();
  await owner.syncNow();
  await keeper.syncNow();
  await keeper.page.getByText('This tree is private').waitFor();
  await captureScreen(keeper.page, 'share-keeper-private');
}

test('sharing, stories and the feed', async ({ openPhone }) => {
  test.slow();
  const owner = await openPhone({ trees: [OAK, CHERRY] });
  await capturePublishing(owner);
  const treeId = await owner.getTreeId(OAK.name);

  const viewer = await openPhone({ path: '/following' });
  await viewer.page.getByText('Watch other trees grow').waitFor();
  await captureScreen(viewer.page, 'feed-signed-out');
  await captureExactStory(viewer, await owner.getTreeId(CHERRY.name));
  await captureStory(viewer, treeId);
  await captureFollowing(viewer);
  await viewer.navigate(`/s/${treeId}`);
  await viewer.page.getByText('Story not found').waitFor();
  await captureScreen(viewer.page, 'story-not-found');
  await viewer.navigate('/follows');
  await viewer.page.getByRole('radio', { name: 'Blocked' }).click();
  await clickButton(viewer, 'Unblock Jo Whitlock');
  await waitForToast(viewer.page, /is unblocked/);
  await captureKeeperViews(owner, viewer);
});
