import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePlatform, type FakePlatform } from '@test/fakes/createFakePlatform';
import { renderApp } from '@test/renderApp';

async function expectStoredPreferences(platform: FakePlatform, expected: object) {
  await waitFor(async () => {
    const json = await platform.preferenceStore.getItem('preferences');
    expect(JSON.parse(json ?? '{}')).toMatchObject(expected);
  });
}

it('applies the dark theme at once', async () => {
  await renderApp(createFakePlatform(), '/settings');

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(screen.getByText('Settings')).toHaveStyle({ color: '#ECEFE6' });
});

it("applies the theme to the system's pickers too", async () => {
  const platform = createFakePlatform();
  const setColorScheme = jest.spyOn(platform.appearance, 'setColorScheme');
  await renderApp(platform, '/settings');

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

it.each([
  { row: 'Default reminder', option: 'Monthly', index: 3, expected: { defaultReminderDays: 30 } },
  { row: 'Units', option: 'Imperial', index: 1, expected: { units: 'imperial' } },
])('stores $option for $row', async ({ row, option, index, expected }) => {
  const platform = createFakePlatform();
  await renderApp(platform, '/settings', { units: 'metric' });

  fireEvent.press(await screen.findByRole('button', { name: new RegExp(row) }));
  fireEvent(screen.getAllByLabelText(row).at(-1)!, 'valueChange', option, index);

  await expectStoredPreferences(platform, expected);
});

it('stops crash reports when their switch is turned off', async () => {
  const platform = createFakePlatform();
  const setEnabled = jest.spyOn(platform.crashReporter, 'setEnabled');
  await renderApp(platform, '/settings');

  fireEvent(
    await screen.findByRole('switch', { name: 'Send crash reports' }),
    'valueChange',
    false,
  );

  await waitFor(() => expect(setEnabled).toHaveBeenLastCalledWith(false));
});

it('never enables crash reports at launch for a user who turned them off', async () => {
  const platform = createFakePlatform();
  const setEnabled = jest.spyOn(platform.crashReporter, 'setEnabled');

  await renderApp(platform, '/settings', { isCrashReportingEnabled: false });

  await screen.findByText('Settings');
  expect(setEnabled).not.toHaveBeenCalledWith(true);
});

it('says so when a setting cannot be stored', async () => {
  const platform = createFakePlatform();
  await renderApp(platform, '/settings');
  jest.spyOn(platform.preferenceStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

it('shows the licence text of a package from Credits', async () => {
  await renderApp(createFakePlatform(), '/settings/credits');

  fireEvent.press(await screen.findByRole('button', { name: /^Licence texts/ }));
  fireEvent.press(await screen.findByRole('button', { name: '@babel/core' }));

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
