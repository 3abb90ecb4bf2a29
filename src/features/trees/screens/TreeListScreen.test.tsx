import { createTestDiary, createTestPhoto, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { createDraft } from '@/features/visits';

import { deleteTree } from '../services/treeMutations';

async function createDiaryWithTwoTrees() {
  const diary = await createTestDiary();
  const ashId = await createTestTree(diary, { name: 'Ash', reminderDays: 30 });
  await createTestVisit(diary, ashId, { takenAtLocal: '2026-06-06T10:00:00' });
  const yewId = await createTestTree(diary, { name: 'Yew', species: 'Taxus baccata' });
  await createTestVisit(diary, yewId, { takenAtLocal: '2027-01-03T10:00:00' });
  return { diary, ashId };
}

function listCardLabels() {
  return screen.getAllByLabelText(/last visit \w/).map((card) => card.props.accessibilityLabel);
}

it('offers to add a tree to an empty diary', async () => {
  await renderApp((await createTestDiary()).platform, '/trees');

  await screen.findByText('No trees yet');
  await pressButton('Add a tree');

  expect(screen).toHavePathname('/add');
});

it('shows each tree with its species, last visit and due state', async () => {
  const { diary } = await createDiaryWithTwoTrees();

  await renderApp(diary.platform, '/trees');

  await screen.findByText('2 trees · 1 due a visit');
  await waitFor(() =>
    expect(listCardLabels()).toEqual([
      'Yew, Taxus baccata, last visit Jan 3',
      'Ash, last visit Jun 2026, Due',
    ]),
  );
});

it('reorders the cards by the chosen order', async () => {
  const { diary } = await createDiaryWithTwoTrees();
  await renderApp(diary.platform, '/trees');

  fireEvent.press(await screen.findByRole('radio', { name: 'Name' }));

  await waitFor(() => expect(listCardLabels()[0]).toMatch(/^Ash/));
});

describe('an unsaved draft', () => {
  it('of a new tree reopens in the Add Tree form', async () => {
    const diary = await createTestDiary();
    const photos = [await createTestPhoto(diary)];
    const draftId = await createDraft(diary, { treeId: null, photos });
    await renderApp(diary.platform, '/trees');

    await pressButton('Finish');

    expect(screen).toHavePathnameWithParams(`/add/details?draftId=${draftId}`);
  });

  it('of a revisit reopens in the Revisit Camera', async () => {
    const { diary, ashId } = await createDiaryWithTwoTrees();
    await createDraft(diary, { treeId: ashId, photos: [await createTestPhoto(diary)] });
    await renderApp(diary.platform, '/trees');

    await pressButton('Finish');

    expect(screen).toHavePathname(`/tree/${ashId}/revisit`);
  });

  it('of a deleted tree is offered as a new tree', async () => {
    const { diary, ashId } = await createDiaryWithTwoTrees();
    await createDraft(diary, { treeId: ashId, photos: [await createTestPhoto(diary)] });
    await deleteTree(diary, ashId);
    await renderApp(diary.platform, '/trees');

    await pressButton('Finish');

    expect(screen).toHavePathname('/add/details');
  });
});
