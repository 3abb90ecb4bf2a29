import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDiary, createTestTree, createTestVisit, type TestDiary } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

const MEMORIAL = {
  personName: 'Dad',
  bornDate: null,
  diedDate: null,
  dedication: '',
  remembranceDay: '01-31',
};

let diary: TestDiary;
let treeId: string;

beforeEach(async () => {
  diary = await createTestDiary();
  treeId = await createTestTree(diary, { memorial: MEMORIAL });
});

async function openReminderSheet() {
  await renderApp(diary.platform, `/tree/${treeId}`);
  await pressButton(/Reminders/);
}

function waitForAlertCount(expectedCount: number) {
  return waitFor(() => expect(diary.platform.notifier.scheduled.size).toBe(expectedCount));
}

it('shows the date of the next alert on the Tree Page', async () => {
  await renderApp(diary.platform, `/tree/${treeId}`);

  expect(await screen.findByText('Next on Jan 31, 2027')).toBeOnTheScreen();
});

it('sets the interval of a tree that has no reminder', async () => {
  treeId = await createTestTree(diary, { reminderDays: null });
  await createTestVisit(diary, treeId);
  await openReminderSheet();

  await pressButton(/Remind me/);
  fireEvent(screen.getAllByLabelText('Remind me').at(-1), 'valueChange', 'Weekly', 1);
  await pressButton('Done');

  expect(await screen.findByText(/^Next on .* at 10:00/)).toBeOnTheScreen();
});

it('cancels the alerts of a muted reminder', async () => {
  await openReminderSheet();
  await waitForAlertCount(2);

  fireEvent(await screen.findByLabelText('Remembrance day'), 'valueChange', false);

  await waitForAlertCount(0);
});

it('schedules the alerts once notifications are allowed', async () => {
  diary.platform.permissions.statuses.notifications = 'requestable';
  await openReminderSheet();

  await pressButton('Turn on');

  await waitForAlertCount(2);
});

it('leads to the settings when notifications are denied', async () => {
  diary.platform.permissions.statuses.notifications = 'denied';
  await openReminderSheet();

  await pressButton('Turn on');

  expect(diary.platform.permissions.openSettingsCount).toBe(1);
});

it('shares the remembrance day as a calendar file', async () => {
  const { sharedFiles } = diary.platform.shareSheet;
  await openReminderSheet();

  await pressButton(/Add to calendar/);

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(fs.readFileSync(sharedFiles[0].path, 'utf8')).toContain('SUMMARY:Remembering Dad\r\n');
});

it('opens the route of the tap that launched the app', async () => {
  diary.platform.notifier.tap(`/tree/${treeId}/revisit`);

  await renderApp(diary.platform, '/trees');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('opens no second page when the tapped alert’s tree is already open', async () => {
  await renderApp(diary.platform, '/trees');
  await pressButton(/^Old oak/);
  await screen.findByRole('button', { name: /Reminders/ });

  act(() => diary.platform.notifier.tap(`/tree/${treeId}`));
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Trees' })).toBeOnTheScreen();
});
