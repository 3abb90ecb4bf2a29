import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import { seedLargeDiary } from '@test/seedLargeDiary';
import { act, screen, waitFor } from '@testing-library/react-native';

import { users } from '@/lib/db';

import { getTreeSummary } from '../services/treeSummaries';

async function createSharedTree(ownerId: 'guest' | 'maya') {
  const diary = await createTestDiary();
  const maya = { id: 'maya', displayName: 'Maya', createdAt: '2026-01-01T00:00:00.000Z' };
  await diary.database.write((tx) => tx.insert(users).values(maya));
  const treeId = await createTestTree({ ...diary, userId: ownerId }, { name: 'Nan’s oak' });
  await createTestVisit(diary, treeId, { takenAtLocal: '2025-04-21T10:00:00', note: 'Catkins' });
  await createTestVisit({ ...diary, userId: 'maya' }, treeId, {
    takenAtLocal: '2026-10-13T10:00:00',
  });
  await renderApp(diary.platform, `/tree/${treeId}`);
  return { diary, treeId };
}

it('shows the memorial’s name, dates and dedication', async () => {
  const diary = await createTestDiary();
  const dates = { bornDate: '1948', diedDate: '2019-03-14', remembranceDay: '03-14' };
  const memorial = { personName: 'Alan Whitlock', dedication: 'The long way home.', ...dates };

  await renderApp(diary.platform, `/tree/${await createTestTree(diary, { memorial })}`);

  expect(await screen.findByText('Alan Whitlock')).toBeOnTheScreen();
  expect(screen.getByText('1948 – March 14, 2019')).toBeOnTheScreen();
  expect(screen.getByText('The long way home.')).toBeOnTheScreen();
});

it('lists visits newest first, each with its author', async () => {
  await createSharedTree('guest');

  const texts = await screen.findAllByText(/^(2025|2026|Maya|You)$/);

  expect(texts.map((text) => text.props.children)).toEqual(['2026', 'Maya', '2025', 'You']);
});

it('says how to start a timeline without visits', async () => {
  const diary = await createTestDiary();

  await renderApp(diary.platform, `/tree/${await createTestTree(diary)}`);

  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

it('explains an action that needs more visits', async () => {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  await createTestVisit(diary, treeId);
  await renderApp(diary.platform, `/tree/${treeId}`);

  await pressButton('Compare');

  expect(await screen.findByText('Compare needs 2 visits')).toBeOnTheScreen();
});

it('withdraws that explanation once the visits arrive', async () => {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  await createTestVisit(diary, treeId);
  await renderApp(diary.platform, `/tree/${treeId}`);
  await pressButton('Compare');
  await screen.findByText('Compare needs 2 visits');

  await act(() => createTestVisit(diary, treeId));

  await waitFor(() => expect(screen.queryByText('Compare needs 2 visits')).not.toBeOnTheScreen());
});

it('loads further pages to reach the linked visit', async () => {
  const diary = await createTestDiary();
  const [treeId] = await seedLargeDiary(diary, { treeCount: 1, visitCount: 70 });
  const firstVisit = { takenAtLocal: '2001-05-01T10:00:00', note: 'Planted' };
  const { visitId } = await createTestVisit(diary, treeId!, firstVisit);

  await renderApp(diary.platform, `/tree/${treeId}?visitId=${visitId}`);

  expect(await screen.findByText('Planted')).toBeOnTheScreen();
});

it('explains an unknown tree', async () => {
  await renderApp((await createTestDiary()).platform, '/tree/unknown');

  expect(await screen.findByText('This tree isn’t here')).toBeOnTheScreen();
});

it('removes a deleted visit from the timeline', async () => {
  await createSharedTree('guest');

  await pressButton('Options for the visit on April 21, 2025');
  await pressButton('Delete visit');
  await screen.findByText('Delete this visit?');
  await pressButton('Delete visit');

  await waitFor(() => expect(screen.queryByText('Catkins')).not.toBeOnTheScreen());
});

describe('a keeper', () => {
  it('has no owner actions', async () => {
    await createSharedTree('maya');

    await pressButton('Tree options');

    await screen.findByRole('button', { name: 'Import photos' });
    expect(screen.queryByRole('button', { name: /^(Edit|Move pin|Delete tree)$/ })).toBeNull();
  });

  it('has no menu on the owner’s visit', async () => {
    await createSharedTree('maya');

    await screen.findByLabelText('Options for the visit on April 21, 2025');

    expect(screen.queryByLabelText('Options for the visit on October 13, 2026')).toBeNull();
  });
});

describe('deleting the tree', () => {
  async function openDeleteSheet() {
    const shared = await createSharedTree('guest');
    await pressButton('Tree options');
    await pressButton('Delete tree');
    return shared;
  }

  it('counts other people’s visits', async () => {
    await openDeleteSheet();

    expect(await screen.findByText(/^1 visit was added by other people/)).toBeOnTheScreen();
  });

  it('is refused with a different name', async () => {
    await openDeleteSheet();

    await fillField('Type the tree’s name to confirm', 'Nan');

    expect(screen.getByRole('button', { name: 'Delete tree' })).toBeDisabled();
  });

  it('accepts the name with a straight apostrophe', async () => {
    const { diary, treeId } = await openDeleteSheet();

    await fillField('Type the tree’s name to confirm', "nan's oak ");
    await pressButton('Delete tree');

    await screen.findByText('Tree deleted');
    expect(await getTreeSummary(diary, treeId)).toBeNull();
  });
});
