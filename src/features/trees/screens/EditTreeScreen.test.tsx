import { createTestDiary, createTestTree } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import { screen } from '@testing-library/react-native';

async function renameTreeInForm() {
  const diary = await createTestDiary();
  await renderApp(diary.platform, `/tree/${await createTestTree(diary)}`);
  await pressButton('Tree options');
  await pressButton('Edit');
  await fillField('Name', 'Older oak');
}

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
