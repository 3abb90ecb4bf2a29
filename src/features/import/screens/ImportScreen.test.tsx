import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listVisitCovers } from '@/features/visits';
import { createTestDiary, createTestTree, type TestDiary } from '@test/factories';
import { getPositionNorth } from '@test/importFactories';
import { writeTaggedPhoto, writeTemporaryFile } from '@test/photoFixtures';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

import { listExistingTrees } from '../services/existingTrees';

/** Adds one photo for each distance to the library; `null` is a photo with no place. */
async function createDiaryWithLibrary(distancesMeters: (number | null)[]) {
  const diary = await createTestDiary();
  distancesMeters.forEach((meters, index) => {
    const location = meters === null ? null : getPositionNorth(meters);
    const takenAtLocal = `${2020 + index}-05-01T10:00:00`;
    diary.platform.photoLibrary.addAsset(
      writeTaggedPhoto(`${index}.jpg`, { location, takenAtLocal }),
    );
  });
  return diary;
}

async function importWholeLibrary(diary: TestDiary, url = '/import') {
  await renderApp(diary.platform, url);
  await pressButton('Select all in June 2026');
  await pressButton(/^(Continue with|Add) \d+ photo/);
}

async function listTreeNames(diary: TestDiary) {
  return (await listExistingTrees(diary)).map(({ name }) => name).sort();
}

it('takes one group straight to the Add Tree form', async () => {
  await importWholeLibrary(await createDiaryWithLibrary([0, 5]));

  expect(await screen.findByRole('button', { name: 'Save tree' })).toBeOnTheScreen();
});

it('adds photos to the tree that it was opened from, wherever they were taken', async () => {
  const diary = await createDiaryWithLibrary([0, null]);
  const treeId = await createTestTree(diary);

  await importWholeLibrary(diary, `/import?treeId=${treeId}`);

  await screen.findByText('Added 2 photos');
  expect(await listVisitCovers(diary, treeId)).toHaveLength(2);
});

it('proposes an existing tree for photos that were taken beside it', async () => {
  const diary = await createDiaryWithLibrary([0, 5]);
  await createTestTree(diary, getPositionNorth(10));

  await importWholeLibrary(diary);

  expect(await screen.findByText('Adds 2 visits · 2020 – 2021')).toBeOnTheScreen();
});

it('saves the name that is typed in the review', async () => {
  const diary = await createDiaryWithLibrary([0, 5, 500]);
  await importWholeLibrary(diary);

  fireEvent.press(await screen.findByText('2 visits · near Bath'));
  fireEvent.changeText(await screen.findByLabelText('Name'), ' The lime ');
  await pressButton('Done');
  await screen.findByText('The lime');
  await pressButton('Add 3 photos');

  await screen.findByText('Added 3 photos');
  expect(await listTreeNames(diary)).toEqual(['The lime', 'Tree near Bath']);
});

it('names one tree after another, and skips one that is left blank', async () => {
  const diary = await createDiaryWithLibrary([0, 5, 10, 500, 505, 1000]);
  await importWholeLibrary(diary);

  fireEvent.press(await screen.findByText('3 visits · near Bath'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'The lime');
  await pressButton('Next tree');
  await screen.findByText('The lime', { includeHiddenElements: true });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Next tree' })));
  fireEvent.changeText(screen.getByLabelText('Name'), 'The ash');
  await pressButton('Done');
  await screen.findByText('The ash');
  await pressButton('Add 6 photos');

  await screen.findByText('Added 6 photos');
  expect(await listTreeNames(diary)).toEqual(['The ash', 'The lime', 'Tree near Bath']);
});

it('asks what to do with photos that have no place before it adds anything', async () => {
  const diary = await createDiaryWithLibrary([0, null]);
  await importWholeLibrary(diary);

  await pressButton('Add 2 photos');
  await pressButton('Leave out');

  expect(await screen.findByRole('button', { name: 'Add 1 photo' })).toBeOnTheScreen();
  expect(await listTreeNames(diary)).toEqual([]);
});

it('says why photos have no place, and asks for one pin', async () => {
  await importWholeLibrary(await createDiaryWithLibrary([0, null, null]));

  expect(await screen.findByText(/^Location was off/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Drop pin/ })).toHaveLength(1);
});

it('does not count the photos without a place as a tree', async () => {
  await importWholeLibrary(await createDiaryWithLibrary([0, 500, null]));

  expect(await screen.findByText('We found 2 trees')).toBeOnTheScreen();
});

it('stays on the photos without a place while some are left to sort', async () => {
  await importWholeLibrary(await createDiaryWithLibrary([0, null, null]));
  await pressButton('Add 3 photos');
  await pressButton(/^Split or move photos/);

  fireEvent.press(await screen.findByRole('checkbox', { name: /^1\.jpg/ }));
  await pressButton('Move');
  await pressButton(/^Tree near Bath/);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

it('offers every tree of a large import as a destination', async () => {
  const distancesMeters = Array.from({ length: 10 }, (_, index) => index * 100);
  await importWholeLibrary(await createDiaryWithLibrary([...distancesMeters, null]));
  await pressButton('Add 11 photos');
  await pressButton('Send to another tree');

  await pressButton('Show more trees');

  expect(await screen.findAllByRole('button', { name: /^Tree near Bath/ })).toHaveLength(10);
});

it('asks before it discards the changes of a review', async () => {
  await importWholeLibrary(await createDiaryWithLibrary([0, null]));
  await pressButton(/^New: options/);
  await pressButton('Leave out');

  await pressButton('Close');

  expect(await screen.findByText('Go back to your photos?')).toBeOnTheScreen();
});

it('cancels at once while a photo is still downloading', async () => {
  const diary = await createDiaryWithLibrary([0]);
  diary.platform.photoLibrary.getOriginalUri = () => new Promise(() => {});
  await importWholeLibrary(diary);

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Continue with 1 photo' })).toBeOnTheScreen();
});

it('names a file that cannot be added', async () => {
  const diary = await createTestDiary();
  diary.platform.photoLibrary.addAsset(writeTemporaryFile('empty.jpg', new Uint8Array()));

  await importWholeLibrary(diary);

  expect(await screen.findByText('empty.jpg')).toBeOnTheScreen();
  expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
});
