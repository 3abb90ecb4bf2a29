import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

async function openUnitsSheet() {
  await renderApp(createFakePlatform(), '/settings');
  await pressButton(/^Units/);
}

it('hides the screen from screen readers while a sheet is open', async () => {
  await openUnitsSheet();

  expect(screen.queryByRole('heading', { name: 'Settings' })).not.toBeOnTheScreen();
});

it('returns the screen to screen readers when the sheet closes', async () => {
  await openUnitsSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('removes an open sheet when a link opens another screen', async () => {
  await openUnitsSheet();

  act(() => router.push('/no/such/page'));

  expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
});

it('shows the sheet again when the user returns to its screen', async () => {
  await openUnitsSheet();
  act(() => router.push('/no/such/page'));

  act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
});
