import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createStubDatePicker } from '@test/fakes/createStubDatePicker';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import { act, screen, waitFor } from '@testing-library/react-native';

import { writeRecords } from '@/lib/diary';

import { getVisitDetails } from '../services/timeline';

async function openVisitForm(authorId = 'guest') {
  const platform = createFakePlatform({ DatePicker: createStubDatePicker('2020-10-18T00:00:00') });
  const diary = await createTestDiary(platform);
  const treeId = await createTestTree(diary);
  const author = { ...diary, userId: authorId };
  const { visitId } = await createTestVisit(author, treeId, { isDateEstimated: true });
  await renderApp(platform, `/visit/${visitId}/edit`);
  return { diary, visitId };
}

it('saves a corrected date as no longer estimated', async () => {
  const { diary, visitId } = await openVisitForm();

  await pressButton(/^Date/);
  await pressButton('Pick date');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Edit visit')).not.toBeOnTheScreen());
  expect((await getVisitDetails(diary, visitId))?.visit).toMatchObject({
    takenAtLocal: '2020-10-18T10:00:00',
    isDateEstimated: false,
  });
});

it('keeps a date that arrives while the form is open', async () => {
  const { diary, visitId } = await openVisitForm();
  const syncedPatch = { takenAtLocal: '2021-03-04T09:00:00', isDateEstimated: false };
  await fillField('Note', 'Frost');
  await act(() => writeRecords(diary, (writer) => writer.update('visit', visitId, syncedPatch)));

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Edit visit')).not.toBeOnTheScreen());
  expect((await getVisitDetails(diary, visitId))?.visit).toMatchObject({
    ...syncedPatch,
    note: 'Frost',
  });
});

it('refuses a note over the limit', async () => {
  await openVisitForm();

  await fillField('Note', 'a'.repeat(2001));
  await pressButton('Save');

  expect(await screen.findByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
});

it('shows no form for another author’s visit', async () => {
  await openVisitForm('maya');

  expect(await screen.findByText('This is someone else’s visit')).toBeOnTheScreen();
});
