import { expect, SAMPLE_TREES, test } from './harness';

test('keeps the diary across a restart', async ({ openPhone }) => {
  const phone = await openPhone({ trees: SAMPLE_TREES.slice(8, 9) });
  const treeId = await phone.getTreeId('Harbour plane');

  await phone.launch();

  expect(await phone.getTreeId('Harbour plane')).toBe(treeId);
});

test('cuts the API while the phone is offline', async ({ openPhone }) => {
  const phone = await openPhone();
  const requestHealth = () => phone.page.evaluate(async () => (await fetch('/api/health')).status);
  expect(await requestHealth()).toBe(200);

  await phone.setState({ network: 'offline' });

  await expect(requestHealth()).rejects.toThrow('Failed to fetch');
});
