import { captureScreen, expect, SAMPLE_TREES, test } from '../harness';

const [TREE] = SAMPLE_TREES;

test('Reminders', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [TREE] });
  const { page } = phone;
  const row = page.getByRole('button', { name: /Reminders/ });
  await phone.openTree(TREE.name);
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'row');

  await row.click();
  await page.getByRole('switch', { name: 'Visit reminder' }).click();
  await expect(page.getByText('Muted')).toBeVisible();
  await captureScreen(page, 'sheet');

  await phone.setState({ permissions: { notifications: 'denied' } });
  await phone.launch();
  await row.click();
  await captureScreen(page, 'denied');
});
