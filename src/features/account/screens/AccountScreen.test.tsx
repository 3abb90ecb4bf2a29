import { createSignedInDiary } from '@test/createSignedInDiary';
import { createTestTree, createTestVisit } from '@test/factories';
import { installFakeApi } from '@test/fakes/fakeApi';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sessionStore } from '@/features/session';

let api;
let diary;
let treeId;

beforeEach(async () => {
  api = installFakeApi();
  diary = await createSignedInDiary(api);
  treeId = await createTestTree(diary);
  await createTestVisit(diary, treeId);
});

it('reports a complete backup', async () => {
  await renderApp(diary.platform, '/settings/account');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

it('states what is not backed up before signing out', async () => {
  diary.platform.network.setStatus('offline');
  await renderApp(diary.platform, '/settings/account');

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/Not backed up yet: 1 photo and 3 changes/)).toBeOnTheScreen();
});

it('renames the account', async () => {
  await renderApp(diary.platform, '/settings/account');
  fireEvent.press(await screen.findByRole('button', { name: 'Change name' }));

  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Joanna');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(sessionStore.getState().account.displayName).toBe('Joanna'));
});

it('asks the user to sign in again after a 401, and keeps the diary', async () => {
  api.expireSessions();

  await renderApp(diary.platform, '/trees');

  expect(await screen.findByText(/Sign in again to keep backing up/)).toBeOnTheScreen();
  expect(screen.getByText('Old oak')).toBeOnTheScreen();
});

it("offers to keep the user's visits of a lost tree", async () => {
  api.pullQueue.push({ removals: [{ entity: 'tree', id: treeId, reason: 'access_lost' }] });
  await renderApp(diary.platform, '/trees');
  fireEvent.press(await screen.findByRole('button', { name: 'Review' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Keep as my own tree' }));

  expect(await screen.findByRole('button', { name: 'Revisit' })).toBeOnTheScreen();
});
