import { captureScreen, clickButton, expect, SAMPLE_TREES, test } from '../harness';
import { visitAccountScreens } from '../harness/visitAccountScreens';

const [OAK] = SAMPLE_TREES;
const TREE = {
  ...OAK,
  name: 'The enormous copper beech at the very far end of the old vicarage garden in Bath',
  memorial: { ...OAK.memorial!, personName: 'Alexandra Wilhelmina Montgomery-Whitlock' },
  visits: OAK.visits.slice(-2),
};

test('long names in the diary', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [TREE] });
  const { page } = phone;
  await clickButton(phone, TREE.name);
  await expect(page.getByText('2 visits')).toBeVisible();
  await captureScreen(page, 'map', ['light']);

  await phone.navigate('/review');
  await page.getByText('Most visited').scrollIntoViewIfNeeded();
  await captureScreen(page, 'year-review', ['light']);

  await phone.openTree(TREE.name);
  await page.getByText(TREE.memorial.personName).scrollIntoViewIfNeeded();
  await captureScreen(page, 'memorial', ['light']);

  await clickButton(phone, 'Tree options');
  await captureScreen(page, 'menu', ['light']);

  await phone.openTree(TREE.name, '/revisit');
  await expect(page.getByText('Last photo')).toBeVisible();
  await captureScreen(page, 'revisit', ['light']);
});

test('long names in the account and sharing screens', async ({ openPhone }) => {
  test.slow();
  await visitAccountScreens({
    owner: await openPhone({ trees: [TREE] }),
    keeper: await openPhone(),
    tree: TREE,
    ownerName: 'Josephine Margaret Montgomery-Whitlock',
    inspectScreen: (page, name) => captureScreen(page, name, ['light']),
  });
});
