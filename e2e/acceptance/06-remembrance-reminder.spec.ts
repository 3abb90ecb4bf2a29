import { DEVICE_STORAGE_KEY } from '../../dev/constants';
import type { SampleTree } from '../../dev/samples/sampleTree';
import { expect, type Phone, SAMPLE_TREES, test } from '../harness';

const NOW = new Date('2027-01-10T12:00:00Z');

function buildMemorialTree(remembranceDay: string, reminderDays: number | null = null): SampleTree {
  const [tree] = SAMPLE_TREES;
  const memorial = { ...tree.memorial!, remembranceDay };
  return { ...tree, memorial, reminderDays, visits: [{ date: '2026-08-09' }] };
}

async function listFireTimes(phone: Phone) {
  return (await phone.getState()).notifications.map(({ fireAt }) => fireAt);
}

/** Records the tap before the app's code runs, as the system does for an app that is closed. */
async function launchWithPendingTap(phone: Phone, path: string) {
  await phone.page.addInitScript(
    ([storageKey, pendingTapPath]) => {
      const device = JSON.parse(localStorage.getItem(storageKey)!);
      device.state.pendingTapPath = pendingTapPath;
      localStorage.setItem(storageKey, JSON.stringify(device));
    },
    [DEVICE_STORAGE_KEY, path],
  );
  await phone.launch('/');
}

test('a remembrance alert arrives tomorrow at 09:00, and its tap opens Revisit', async ({
  openPhone,
}) => {
  const phone = await openPhone({ trees: [buildMemorialTree('01-11')], time: NOW });
  await expect.poll(() => listFireTimes(phone)).toContain('2027-01-11T09:00:00.000Z');
  const [alert] = (await phone.getState()).notifications;
  expect(alert.title).toBe('Remembering Alan Whitlock');

  await phone.setTime(new Date(alert.fireAt));
  await phone.tapNotification(alert.id);

  await expect(phone.page.getByRole('button', { name: 'Take photo' })).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'Dad’s oak' })).toBeVisible();
});

test('a tap opens Revisit from a cold start', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [buildMemorialTree('01-11')], time: NOW });
  await expect.poll(() => listFireTimes(phone)).toHaveLength(2);
  const [alert] = (await phone.getState()).notifications;

  await launchWithPendingTap(phone, alert.path);

  await expect(phone.page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('a remembrance alert stays at 09:00 in summer time', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [buildMemorialTree('07-01')], time: NOW });

  await expect
    .poll(() => listFireTimes(phone))
    .toEqual(['2027-07-01T08:00:00.000Z', '2028-07-01T08:00:00.000Z']);
});

test('alerts move to local 09:00 and 10:00 in a new time zone', async ({ openPhone }) => {
  const trees = [buildMemorialTree('01-20', 180)];
  const phone = await openPhone({ trees, time: NOW, context: { timezoneId: undefined } });
  const session = await phone.page.context().newCDPSession(phone.page);
  await expect.poll(() => listFireTimes(phone)).toHaveLength(60);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kolkata' });
  await phone.launch();

  await expect
    .poll(async () => (await listFireTimes(phone)).slice(0, 2))
    .toEqual(['2027-01-20T03:30:00.000Z', '2027-02-05T04:30:00.000Z']);
  await expect.poll(() => listFireTimes(phone)).toHaveLength(60);
});
