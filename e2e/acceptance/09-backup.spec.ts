import { expect, SAMPLE_TREES, test } from '../harness';
import { addVisit } from '../harness/addVisit';
import { expectLoadedPhoto, signInOnWeb } from '../harness/webSteps';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 1) };

test('visits added in airplane mode reach the web diary within a minute of going online', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    trees: [TREE],
    context: { viewport: { width: 390, height: 2400 } },
  });
  const { page } = phone;
  const email = await phone.signIn();
  await phone.syncNow();
  await phone.openTree(TREE.name);
  await phone.setState({ network: 'offline' });
  await addVisit(phone, 'First offline visit');
  await addVisit(phone, 'Second offline visit');
  await expect(page.getByText('Waiting to back up')).toHaveCount(2);

  await phone.setState({ network: 'wifi' });

  await expect(page.getByText('Backed up', { exact: true })).toHaveCount(3, { timeout: 60_000 });

  await phone.navigate('/settings');
  const popup = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Open web diary' }).click();
  const webPage = await popup;
  await signInOnWeb(webPage, phone, email);
  await webPage.getByRole('link', { name: TREE.name }).click();

  await expect(webPage.getByText('First offline visit')).toBeVisible();
  await expect(webPage.getByText('Second offline visit')).toBeVisible();
  await expect(webPage.getByRole('img', { name: /^Photo of/ })).toHaveCount(3);
  await expectLoadedPhoto(webPage, /^Photo of/);
});
