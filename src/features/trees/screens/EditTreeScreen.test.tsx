import { createTestDiary, createTestTree } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import { act, screen } from '@testing-library/react-native';

import { writeRecords } from '@/lib/diary';

async function renameTreeInForm() {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  await renderApp(diary.platform, `/tree/${treeId}`);
  await pressButton('Tree options');
  await pressButton('Edit');
  await fillField('Name', 'Older oak');
  return { diary, treeId };
}

it('keeps a change that arrives while the form is open', async () => {
  const { diary, treeId } = await renameTreeInForm();
  await act(() =>
    writeRecords(diary, (writer) => writer.update('tree', treeId, { storyNote: 'Synced note' })),
  );
  await screen.findByText('Synced note', { includeHiddenElements: true });

  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Older oak' });
  expect(screen.getByText('Synced note')).toBeOnTheScreen();
});

it('shows the change on the Tree Page after a save', async () => {
  await renameTreeInForm();

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Older oak' })).toBeOnTheScreen();
});

it('keeps a change when the user decides not to leave', async () => {
  await renameTreeInForm();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Older oak');
});

it('drops a change when the user discards it', async () => {
  await renameTreeInForm();

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(await screen.findByRole('heading', { name: 'Old oak' })).toBeOnTheScreen();
});

it('shows no form to a keeper', async () => {
  const diary = await createTestDiary();
  const treeId = await createTestTree({ ...diary, userId: 'maya' });

  await renderApp(diary.platform, `/tree/${treeId}/edit`);

  expect(await screen.findByText('Only the owner can change this')).toBeOnTheScreen();
});
