import { createTestDiary, createTestPhoto } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createStubDatePicker } from '@test/fakes/createStubDatePicker';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDraft, getDraft } from '@/features/visits';
import type { Capture } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { listTreeSummaries } from '../services/treeSummaries';

const BRISTOL = { lat: 51.4545, lng: -2.5879 };
const OAK = { taxonId: 56133, scientificName: 'Quercus robur', commonName: 'English oak' };

async function createNewTreeDraft(capture: Partial<Capture> = BRISTOL) {
  const platform = createFakePlatform({
    DatePicker: createStubDatePicker('2019-03-14T00:00:00'),
    speciesSource: { suggest: async () => [OAK] },
  });
  const diary = await createTestDiary(platform);
  const photos = [await createTestPhoto(diary, capture)];
  const draftId = await createDraft(diary, { treeId: null, photos });
  return { diary, platform, draftId, url: `/add/details?draftId=${draftId}` };
}

async function saveTree(diary: Diary) {
  await fillField('Name', 'Old oak');
  await pressButton('Save tree');
  await screen.findByRole('button', { name: 'Revisit' });
  const [summary] = await listTreeSummaries(diary, { limit: 1 });
  return summary!;
}

it('saves a tree with one visit at the photo’s location', async () => {
  const { diary, platform, url } = await createNewTreeDraft();
  await renderApp(platform, url);

  expect(await saveTree(diary)).toMatchObject({
    tree: { name: 'Old oak', placeName: 'Bristol', ...BRISTOL },
    visitCount: 1,
  });
});

it('starts with the default reminder interval', async () => {
  const { diary, platform, url } = await createNewTreeDraft();
  await renderApp(platform, url, { defaultReminderDays: 30 });

  expect((await saveTree(diary)).tree.reminderDays).toBe(30);
});

it('asks for a missing name', async () => {
  const { platform, url } = await createNewTreeDraft();
  await renderApp(platform, url);

  await pressButton('Save tree');

  expect(await screen.findByText('Give this tree a name.')).toBeOnTheScreen();
});

it('says why a pin is needed when location is denied', async () => {
  const { platform, url } = await createNewTreeDraft({});
  platform.permissions.statuses.location = 'denied';

  await renderApp(platform, url);

  expect(await screen.findByText(/location is turned off for Leafback/)).toBeOnTheScreen();
});

it('opens the pin picker when only the pin is missing', async () => {
  const { platform, url } = await createNewTreeDraft({});
  await renderApp(platform, url);

  await fillField('Name', 'Old oak');
  await pressButton('Save tree');

  expect(await screen.findByRole('button', { name: 'Use this spot' })).toBeOnTheScreen();
});

it('replaces an estimated date with the chosen one', async () => {
  const { diary, platform, url } = await createNewTreeDraft({ ...BRISTOL, isDateEstimated: true });
  await renderApp(platform, url);

  await pressButton('Change date, June 6, 2026, Estimated');
  await pressButton('Pick date');
  await screen.findByText('March 14, 2019');

  expect((await saveTree(diary)).lastVisit).toMatchObject({
    takenAtLocal: '2019-03-14T10:00:00',
    isDateEstimated: false,
  });
});

it('stores the chosen species suggestion', async () => {
  const { diary, platform, url } = await createNewTreeDraft();
  await renderApp(platform, url);

  fireEvent(await screen.findByLabelText('Species'), 'focus');
  await fillField('Species', 'oak');
  await pressButton(/English oak/);

  expect((await saveTree(diary)).tree).toMatchObject({ species: 'English oak', taxonId: 56133 });
});

it('remembers a memorial on the day of death', async () => {
  const { diary, platform, url } = await createNewTreeDraft();
  await renderApp(platform, url);

  fireEvent(await screen.findByLabelText('Memorial tree'), 'valueChange', true);
  await fillField('In memory of', 'Alan Whitlock');
  await fillField('Born', '1948');
  await pressButton('Died: choose the full date');
  await pressButton('Pick date');

  expect((await saveTree(diary)).tree.memorial).toMatchObject({
    bornDate: '1948',
    diedDate: '2019-03-14',
    remembranceDay: '03-14',
  });
});

it('says that a reminder cannot arrive while notifications are denied', async () => {
  const { platform, url } = await createNewTreeDraft();
  platform.permissions.statuses.notifications = 'denied';

  await renderApp(platform, url, { defaultReminderDays: 30 });

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});

it('restores what was typed after a restart', async () => {
  const { diary, platform, draftId, url } = await createNewTreeDraft();
  await renderApp(platform, url);
  await fillField('Name', 'Half-typed');
  await waitFor(async () =>
    expect((await getDraft(diary, draftId))?.formValues?.name).toBe('Half-typed'),
  );

  screen.unmount();
  await renderApp(platform, url);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Half-typed');
});

it('keeps the form and names the cause when the disk is full', async () => {
  const { diary, platform, url } = await createNewTreeDraft();
  await renderApp(platform, url);
  await fillField('Name', 'Old oak');
  jest.spyOn(diary.database, 'write').mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Save tree');

  expect(await screen.findAllByText(/out of storage/)).not.toHaveLength(0);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old oak');
});

it('deletes the draft on Discard', async () => {
  const { diary, platform, draftId, url } = await createNewTreeDraft();
  await renderApp(platform, url);
  await screen.findByLabelText('Name');

  await pressButton('Close');
  await pressButton(/^Discard/);

  await waitFor(() => expect(screen.queryByText('New tree')).not.toBeOnTheScreen());
  expect(await getDraft(diary, draftId)).toBeNull();
});
