import { expect, SAMPLE_TREES, test } from '../harness';
import { addVisit } from '../harness/addVisit';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 1) };
const FIRST_NOTE = 'First leaves, no bigger than a thumbnail.';

test('a followed story reaches the feed, and leaves it when it turns private', async ({
  openPhone,
}) => {
  const owner = await openPhone({ trees: [TREE] });
  const follower = await openPhone();
  await owner.signIn('Jo Whitlock');
  await follower.signIn('Sam Okafor');
  const feedTab = follower.page.getByRole('tab', { name: 'Following' });

  await test.step('the owner publishes the story', async () => {
    await owner.syncNow();
    await owner.openTree(TREE.name);
    await owner.page.getByRole('button', { name: 'Share', exact: true }).click();
    await owner.page.getByRole('button', { name: 'Publish story' }).click();
    await owner.page.getByRole('button', { name: 'Publish', exact: true }).click();
    await owner.page.getByRole('button', { name: 'Share the link' }).click();
  });
  const storyPath = `/s/${await owner.getTreeId(TREE.name)}`;
  expect(JSON.stringify((await owner.getState()).sharedLinks)).toContain(storyPath);

  await test.step('the follower opens the link from a cold start, likes and follows', async () => {
    await follower.launch(storyPath);
    await expect(follower.page.getByText(/Somewhere in this circle/)).toBeAttached();
    await follower.page.getByRole('button', { name: 'Like, 0 likes' }).click();
    await follower.page.getByRole('button', { name: 'Follow tree' }).click();
    await expect(follower.page.getByRole('button', { name: 'Liked, 1 like' })).toBeVisible();
    await follower.page.getByRole('button', { name: 'Back' }).click();
    await feedTab.click();
    await expect(follower.page.getByText(FIRST_NOTE)).toBeVisible();
  });

  await test.step("the owner's next visit arrives in the feed", async () => {
    await owner.page.getByRole('button', { name: 'Back', exact: true }).click();
    await addVisit(owner, 'Buds again');
    await owner.syncNow();
    await follower.page.getByRole('tab', { name: 'Trees' }).click();
    await feedTab.click();
    await expect(follower.page.getByText('Buds again')).toBeVisible();
  });

  await test.step('the feed opens offline after a restart', async () => {
    await follower.setState({ network: 'offline' });
    await follower.launch('/following');
    await expect(follower.page.getByText(/You’re offline/)).toBeVisible();
    await expect(follower.page.getByText('Buds again')).toBeVisible();
  });

  await test.step('the private tree leaves the feed', async () => {
    await owner.openTree(TREE.name, '/share');
    await owner.page.getByRole('radio', { name: /^Private/ }).click();
    await owner.page.getByRole('button', { name: 'Publish story' }).waitFor();
    await owner.syncNow();
    await follower.setState({ network: 'wifi' });
    await expect(follower.page.getByText('No visits yet')).toBeVisible();
    await follower.navigate(storyPath);
    await expect(follower.page.getByText('Story not found')).toBeVisible();
  });
});
