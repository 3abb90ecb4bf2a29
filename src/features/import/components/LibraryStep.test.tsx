import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createTestDiary } from '@test/factories';
import { getFixturePath, toFileUri } from '@test/photoFixtures';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

async function createDiaryWithLargeLibrary(photoCount: number) {
  const diary = await createTestDiary();
  for (let index = 0; index < photoCount; index += 1) {
    diary.platform.photoLibrary.addAsset(`/library/${index}.jpg`);
  }
  return diary;
}

it('refuses to select 2,001 photos, and names the limit', async () => {
  await renderApp((await createDiaryWithLargeLibrary(2_001)).platform, '/import');

  await pressButton('Select all in June 2026');

  expect(await screen.findByText(/^One import takes up to 2,000 photos/)).toBeOnTheScreen();
});

it('selects 2,000 photos', async () => {
  await renderApp((await createDiaryWithLargeLibrary(2_000)).platform, '/import');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'All 2,000 photos' }));

  expect(await screen.findByText('Continue with 2,000 photos')).toBeOnTheScreen();
});

async function importThroughSystemPicker() {
  const { platform } = await createTestDiary();
  platform.permissions.statuses.photoLibrary = 'denied';
  const uri = toFileUri(getFixturePath('zero-coordinates.jpg'));
  platform.photoLibrary.pickerResult.push({ uri, fileName: 'picked.jpg', fileTimeMs: null });
  await renderApp(platform, '/import');
  await pressButton('Pick photos instead');
  return platform.photoLibrary;
}

it('offers the system picker when library access is denied', async () => {
  await importThroughSystemPicker();

  expect(await screen.findByRole('button', { name: 'Save tree' })).toBeOnTheScreen();
});

it('deletes the copies of the system picker after the import', async () => {
  const { pickedCopyPaths } = await importThroughSystemPicker();

  await screen.findByRole('button', { name: 'Save tree' });

  await waitFor(() => expect(pickedCopyPaths.map(fs.existsSync)).toEqual([false]));
});

it('shows a limited selection that changes after the picker call has resolved', async () => {
  const { platform } = await createTestDiary();
  platform.permissions.statuses.photoLibrary = 'limited';
  await renderApp(platform, '/import');
  await screen.findByText('No photos here yet');

  act(() => void platform.photoLibrary.addAsset(getFixturePath('no-offset.jpg')));

  expect(await screen.findByRole('checkbox', { name: /no-offset/ })).toBeOnTheScreen();
});

it('shows the photos that are added to a limited selection', async () => {
  const { platform } = await createTestDiary();
  platform.permissions.statuses.photoLibrary = 'limited';
  platform.photoLibrary.changeLimitedSelection = async () => {
    platform.photoLibrary.addAsset(getFixturePath('no-offset.jpg'));
  };
  await renderApp(platform, '/import');
  await screen.findByText('No photos here yet');

  await pressButton('Choose more');

  expect(await screen.findByRole('checkbox', { name: /no-offset/ })).toBeOnTheScreen();
});

it('lists the library beyond its first page', async () => {
  const { platform } = await createTestDiary();
  for (let index = 0; index < 1_000; index += 1) {
    platform.photoLibrary.addAsset(`/library/${index}.jpg`);
  }
  platform.photoLibrary.addAsset('/library/old.jpg', Date.parse('2018-06-01T12:00:00Z'));

  await renderApp(platform, '/import');

  expect(await screen.findByLabelText('Go to 2018')).toBeOnTheScreen();
});
