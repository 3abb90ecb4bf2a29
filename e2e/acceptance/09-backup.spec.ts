import { expect, SAMPLE_TREES, test } from '../harness';
import { addVisit } from '../harness/addVisit';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 1) };

test('visits added in airplane mode are backed up within a minute of going online', async ({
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
  const secondPhone = await openPhone();
  await secondPhone.signIn('Jo Whitlock', email);
  await secondPhone.syncNow();
  await secondPhone.openTree(TREE.name);
  await expect(secondPhone.page.getByText('First offline visit')).toBeAttached();
  await expect(secondPhone.page.getByText('Second offline visit')).toBeAttached();
});
