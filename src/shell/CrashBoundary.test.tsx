import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { renderApp } from '@test/renderApp';

const RENDER_ERROR = new Error('The clock is unavailable');

/** The Tree List reads the clock while it renders. */
async function crashTreeList() {
  const platform = createFakePlatform();
  await renderApp(platform, '/review');
  const treesTab = await screen.findByRole('tab', { name: 'Trees' });
  await screen.findByText('No visits in this year');
  const getNow = jest.spyOn(platform.clock, 'getNow').mockImplementation(() => {
    throw RENDER_ERROR;
  });
  fireEvent.press(treesTab);
  getNow.mockRestore();
  return platform;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('replaces a screen that throws with a message', async () => {
  await crashTreeList();

  expect(screen.getByText('Everything you saved is still in your diary.')).toBeOnTheScreen();
});

it('reports the render error', async () => {
  const platform = await crashTreeList();

  expect(platform.reportedErrors).toContain(RENDER_ERROR);
});

it('shows the diary again on a retry', async () => {
  await crashTreeList();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Trees' })).toBeOnTheScreen();
});
