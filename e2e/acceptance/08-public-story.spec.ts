import { expect, SAMPLE_TREES, test } from '../harness';
import { expectLoadedPhoto, openWebPage, publishStory } from '../harness/webSteps';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 1) };

test('a tree’s link is not found until it is public, then shows an approximate circle', async ({
  openPhone,
  page,
}) => {
  const owner = await openPhone({ trees: [TREE] });
  await owner.signIn();
  await owner.syncNow();

  const response = await openWebPage(page, `/s/${await owner.getTreeId(TREE.name)}`);

  expect(response?.status()).toBe(404);
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();

  expect(await publishStory(owner, TREE.name)).toBe(page.url());
  await page.reload();

  await expect(page.getByRole('heading', { name: TREE.name })).toBeVisible();
  await expectLoadedPhoto(page, 'Photo of 22 April 2023');
  await expect(page.getByRole('img', { name: 'Map with an approximate circle' })).toBeVisible();
  await expect(page.getByText('Within 1.5 km of 51.44° N, 2.64° W')).toBeVisible();
  expect(await page.content()).not.toMatch(/51\.443|2\.642|Bristol/);
});
