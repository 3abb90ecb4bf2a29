import { paintTreePhoto, type TreePhotoOptions } from '../../dev/painter';
import { captureScreen, clickButton, expect, SAMPLE_TREES, test } from '../harness';

const LONG_NAME =
  'The enormous copper beech at the very far end of the old vicarage garden in Bath';

test('Tree List and Tree Page', async ({ openPhone }) => {
  const phone = await openPhone({ trees: SAMPLE_TREES.slice(0, 5), path: '/trees' });
  const { page } = phone;
  await expect(page.getByRole('button', { name: /^Dad’s oak/ })).toBeVisible();
  await captureScreen(page, 'list');

  await clickButton(phone, /^Dad’s oak/);
  await expect(page.getByText('Alan Whitlock')).toBeVisible();
  await captureScreen(page, 'page');
  await page.mouse.wheel(0, 800);
  await captureScreen(page, 'page-timeline');

  await clickButton(phone, 'Options for the visit on 9 August 2026');
  await captureScreen(page, 'visit-menu');
  await clickButton(phone, 'Delete visit');
  await captureScreen(page, 'visit-delete');
  await clickButton(phone, 'Cancel');

  await clickButton(phone, 'Open photo from 9 August 2026');
  await expect(page.getByText('1 of 10')).toBeVisible();
  await captureScreen(page, 'viewer');
  await clickButton(phone, 'Options for the visit on 9 August 2026');
  await clickButton(phone, 'Edit date and note');
  await page.getByLabel('Note').fill('Came the long way round, twice.');
  await captureScreen(page, 'visit-edit');
  await clickButton(phone, 'Close');
  await captureScreen(page, 'visit-edit-discard');
  await clickButton(phone, 'Discard changes');
  await clickButton(phone, 'Options for the visit on 9 August 2026');
  await clickButton(phone, 'Move to another tree');
  await expect(page.getByRole('button', { name: /^Little cedar/ })).toBeVisible();
  await captureScreen(page, 'visit-move');
});

test('owner menu', async ({ openPhone }) => {
  const phone = await openPhone({ trees: SAMPLE_TREES.slice(0, 1) });
  const { page } = phone;
  await phone.openTree('Dad’s oak');
  await clickButton(phone, 'Tree options');
  await captureScreen(page, 'menu');

  await clickButton(phone, 'Edit');
  await expect(page.getByLabel('Name', { exact: true })).toBeVisible();
  await captureScreen(page, 'edit');
  await page
    .getByLabel('Died', { exact: true })
    .evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'edit-dates');
  await page.getByText(/^A reminder comes on this day/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-memorial');
  await clickButton(phone, 'Close');

  await clickButton(phone, 'Tree options');
  await clickButton(phone, 'Move pin');
  await captureScreen(page, 'move-pin');
  await clickButton(phone, 'Save pin');

  await clickButton(phone, 'Tree options');
  await clickButton(phone, 'Delete tree');
  await page.getByLabel('Type the tree’s name to confirm').fill('Dad’s oak');
  await captureScreen(page, 'delete');
  await clickButton(phone, 'Delete tree');

  await phone.navigate('/tree/unknown');
  await expect(page.getByText('This tree isn’t here').last()).toBeVisible();
  await captureScreen(page, 'page-missing');
});

test('long name, one visit, no visits', async ({ openPhone }) => {
  const [oak, cherry] = SAMPLE_TREES;
  const species = 'Fagus sylvatica f. purpurea, the weeping sort';
  const longTree = { ...oak, name: LONG_NAME, species, memorial: null, visits: [oak.visits[0]] };
  const phone = await openPhone({ trees: [longTree, cherry], path: '/trees' });
  const { page } = phone;
  await expect(page.getByRole('button', { name: /^The enormous/ })).toBeVisible();
  await captureScreen(page, 'list-long-name');

  await clickButton(phone, /^The enormous/);
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await captureScreen(page, 'page-long-name');
  await clickButton(phone, 'Compare');
  await captureScreen(page, 'page-needs-visits');
  await phone.launch();

  await clickButton(phone, /^Options for the visit/);
  await clickButton(phone, 'Delete visit');
  await expect(page.getByText('Delete this visit?')).toBeVisible();
  await page.getByRole('dialog', { name: 'Delete this visit?' }).getByLabel('Delete visit').click();
  await expect(page.getByRole('heading', { name: 'No visits yet' })).toBeVisible();
  await captureScreen(page, 'page-no-visits');
});

test('Add Tree', async ({ openPhone }) => {
  const phone = await openPhone({
    path: '/trees',
    device: { permissions: { location: 'denied', notifications: 'denied' } },
    preferences: { defaultReminderDays: 30 },
  });
  const { page } = phone;
  await expect(page.getByText('No trees yet').last()).toBeVisible();
  await captureScreen(page, 'list-empty');

  await clickButton(phone, 'Add a tree');
  await captureScreen(page, 'add');
  await clickButton(phone, 'Take a photo');
  await clickButton(phone, 'Take photo');
  await page.getByLabel('Species').fill('oak');
  await expect(page.getByRole('group', { name: 'Species suggestions' })).toBeVisible();
  await captureScreen(page, 'add-details');

  await clickButton(phone, 'Save tree');
  await page.getByText(/^Notifications are off/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-details-errors');
  await clickButton(phone, 'Close');
  await captureScreen(page, 'add-details-leave');
  await clickButton(phone, /^Finish later/);
  await captureScreen(page, 'list-draft');
});

test('landscape photo, estimated date, several photos in a visit', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/trees' });
  const { page } = phone;
  const photos: Partial<TreePhotoOptions>[] = [
    { takenAtLocal: '2024-10-26T10:00:00', seed: 1 },
    { takenAtLocal: '2024-10-26T10:01:00', seed: 2 },
    { takenAtLocal: '2024-10-26T10:02:00', seed: 3 },
    { takenAtLocal: '2024-10-26T10:03:00', seed: 4 },
    { width: 1200, height: 800, isTagged: false },
  ];
  for (const [index, options] of photos.entries()) {
    const jpeg = await paintTreePhoto({
      seed: 0,
      species: 'maple',
      growth: 0.9,
      takenAtLocal: '2025-06-14T10:00:00',
      ...options,
    });
    const file = { fileName: `IMG_${index}.jpg`, bytes: Buffer.from(jpeg) };
    await phone.addLibraryPhoto(file, new Date('2025-06-14T10:00:00Z'));
  }
  await phone.navigate('/import');
  for (const index of photos.keys()) {
    await page.getByRole('checkbox', { name: `IMG_${index}.jpg` }).click();
  }
  await clickButton(phone, 'Continue with 5 photos');
  await page.getByLabel('Name', { exact: true }).fill('Lakeside maple');
  await captureScreen(page, 'add-details-estimated');

  await clickButton(phone, 'Save tree');
  await page.getByTestId('offline-map').last().click();
  await clickButton(phone, 'Use this spot');
  await clickButton(phone, 'Save tree');
  await expect(page.getByRole('heading', { name: 'Lakeside maple' })).toBeVisible();
  await captureScreen(page, 'page-landscape');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'page-collage');

  await clickButton(phone, 'Open photo from 14 June 2025');
  await expect(page.getByText('1 of 5')).toBeVisible();
  await captureScreen(page, 'viewer-landscape');
});
