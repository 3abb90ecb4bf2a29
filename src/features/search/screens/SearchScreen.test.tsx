import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';

async function openSearch(note: string) {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary, { name: 'Hill cherry' });
  const { visitId } = await createTestVisit(diary, treeId, {
    takenAtLocal: '2025-04-21T10:00:00',
    note,
  });
  await renderApp(diary.platform, '/search');
  return { treeId, visitId, field: await screen.findByLabelText('Search your trees') };
}

it('opens the tree at the visit that was found', async () => {
  const { treeId, visitId, field } = await openSearch('Full blossom');

  fireEvent.changeText(field, 'blossom');
  fireEvent.press(await screen.findByText('Full blossom'));

  await screen.findByRole('button', { name: 'Revisit' });
  expect(screen).toHavePathnameWithParams(`/tree/${treeId}?visitId=${visitId}`);
});

it('shows markup in a note as text', async () => {
  const { field } = await openSearch('<script>alert("🌳")</script>');

  fireEvent.changeText(field, 'alert');

  expect(await screen.findByText('<script>alert("🌳")</script>')).toBeOnTheScreen();
});

it('offers to search all dates when a chip hides every match', async () => {
  const { field } = await openSearch('Full blossom');

  fireEvent.changeText(field, 'blossom');
  fireEvent.press(screen.getByRole('checkbox', { name: 'May' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Search all dates' }));

  expect(await screen.findByText('Full blossom')).toBeOnTheScreen();
});

it('shows more than three trees on request', async () => {
  const diary = await createTestDiary();
  for (const name of ['Oak A', 'Oak B', 'Oak C', 'Oak D']) {
    await createTestTree(diary, { name });
  }
  await renderApp(diary.platform, '/search');

  fireEvent.changeText(await screen.findByLabelText('Search your trees'), 'oak');
  fireEvent.press(await screen.findByRole('button', { name: 'Show more trees' }));

  expect(await screen.findByText('Oak D')).toBeOnTheScreen();
});
