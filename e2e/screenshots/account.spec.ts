import { captureScreen, createEmailAddress, SAMPLE_TREES, test } from '../harness';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 3) };

test('account', async ({ openPhone }) => {
  const phone = await openPhone({
    trees: [TREE],
    path: '/settings',
    device: { network: 'cellular' },
    preferences: { isBackupWifiOnly: true },
  });
  const { page } = phone;
  const email = createEmailAddress();
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  async function captureAt(text: string | RegExp, name: string) {
    await page.getByText(text).last().waitFor();
    await captureScreen(page, name);
  }

  await captureAt('Back up your diary', 'settings-guest');
  await clickButton('Sign in');
  await captureAt('Keep your trees safe', 'sign-in-email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await phone.setState({ network: 'offline' });
  await captureAt(/You’re offline/, 'sign-in-offline');
  await phone.setState({ network: 'cellular' });
  await clickButton('Email me a code');
  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
  await captureAt(/That code isn’t right/, 'sign-in-wrong-code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await phone.waitForSignInCode(email));
  await page.getByLabel('Your name').fill('Jo Whitlock');
  await captureScreen(page, 'sign-in-name');
  await clickButton('Continue');
  await captureAt('Bring your trees along?', 'sign-in-merge');
  await clickButton('Add to my account');
  await captureAt(/3 photos waiting for Wi-Fi/, 'settings-waiting');

  await clickButton(/^Account/);
  await clickButton('Sign out');
  await captureAt('Sign out?', 'sign-out');
  await clickButton('Cancel');
  await phone.setState({ network: 'wifi' });
  const chooser = page.waitForEvent('filechooser');
  await clickButton('Add a photo');
  await (await chooser).setFiles('test/fixtures/import-cases/no-offset.jpg');
  await page.getByText('Remove photo').waitFor();
  await captureAt('Everything is backed up', 'account');
  await clickButton('Change name');
  await captureScreen(page, 'rename');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
  await clickButton('Remove from this phone');
  await captureScreen(page, 'remove-from-phone');
  await clickButton('Cancel');
  await clickButton('Delete account');
  await captureAt('Keep my diary on this phone', 'delete-account');

  await phone.openTree(TREE.name);
  await page.getByText('Backed up', { exact: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'timeline-backed-up');

  const treeId = await phone.getTreeId(TREE.name);
  await page.context().route('**/sync/pull*', async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...json, removals: [{ entity: 'tree', id: treeId, reason: 'access_lost' }] },
    });
  });
  await phone.launch('/trees');
  await captureAt(/You can no longer add to/, 'lost-tree');
  await page.getByRole('button', { name: 'Review' }).click();
  await captureAt('Keep your visits?', 'lost-tree-choice');

  await page
    .context()
    .route('**/sync/pull*', (route) =>
      route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
    );
  await phone.launch('/');
  await captureAt(/Sign in again to keep/, 'sign-in-again');
});
