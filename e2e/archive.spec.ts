import { expect, SAMPLE_TREES, test } from './harness';

test('moves a diary to another phone in an archive', async ({ openPhone }) => {
  const oldPhone = await openPhone({ trees: SAMPLE_TREES.slice(3, 4), path: '/settings/archive' });
  await oldPhone.page.getByRole('button', { name: 'Save archive' }).click();
  const { fileName, mimeType, bytes } = await oldPhone.waitForSharedFile();

  const { page } = await openPhone({ path: '/settings/archive' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore an archive' }).click();
  await (await fileChooser).setFiles({ name: fileName, mimeType, buffer: bytes });

  await expect(page.getByText('Added 1 tree · 3 visits · 3 photos')).toBeVisible();
  await page.getByRole('button', { name: 'See my trees' }).click();
  await expect(page.getByText('Little cedar')).toBeVisible();
});
