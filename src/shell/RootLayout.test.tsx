import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { renderApp } from '@test/renderApp';

it('explains a link that matches no route', async () => {
  await renderApp(createFakePlatform(), '/no/such/page');

  expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
});

it('names a full disk when the diary cannot be opened', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.sqlDriver, 'open').mockRejectedValue(new Error('database or disk is full'));

  await renderApp(platform);

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

it('opens the diary on a retry after a failure', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.sqlDriver, 'open').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(platform, '/no/such/page');

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
});
