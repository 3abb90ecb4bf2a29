import { format } from 'date-fns/format';

import { writeRecords } from '@/lib/diary';
import { createTestDiary, createTestTree, createTestVisit, type TestDiary } from '@test/factories';

import { rebuildSchedule } from './rebuildSchedule';
import { listTreeReminders, setReminderEnabled } from './reminderRows';

let diary: TestDiary;

beforeEach(async () => {
  diary = await createTestDiary();
  diary.platform.clock.setNow(new Date(2027, 0, 10, 12));
});

function listAlerts() {
  return [...diary.platform.notifier.scheduled.values()]
    .map(({ fireAt, payload }) => ({ time: format(fireAt, 'yyyy-MM-dd HH:mm'), ...payload }))
    .sort((first, second) => first.time.localeCompare(second.time));
}

function listTimes() {
  return listAlerts().map((alert) => alert.time);
}

function createMemorialTree(remembranceDay: string) {
  const memorial = { personName: 'Dad', bornDate: null, diedDate: null, dedication: '' };
  return createTestTree(diary, { memorial: { ...memorial, remembranceDay } });
}

async function createIntervalTree(reminderDays: number, visitDay: string, name = 'Old oak') {
  const treeId = await createTestTree(diary, { name, reminderDays });
  const takenAtLocal = `${visitDay}T15:00:00`;
  await createTestVisit(diary, treeId, { takenAtLocal, utcOffsetMinutes: null });
  return treeId;
}

describe('remembrance alerts', () => {
  it.each([
    ['01-31', ['2027-01-31 09:00', '2028-01-31 09:00']],
    ['12-25', ['2027-12-25 09:00', '2028-12-25 09:00']],
    ['02-29', ['2027-02-28 09:00', '2028-02-29 09:00']],
    ['01-10', ['2028-01-10 09:00', '2029-01-10 09:00']],
  ])('fire on the next two occurrences of %s', async (remembranceDay, expectedTimes) => {
    await createMemorialTree(remembranceDay);

    await rebuildSchedule(diary);

    expect(listTimes()).toEqual(expectedTimes);
  });

  it('open Revisit', async () => {
    const treeId = await createMemorialTree('01-31');

    await rebuildSchedule(diary);

    expect(listAlerts()[0]).toMatchObject({
      title: 'Remembering Dad',
      path: `/tree/${treeId}/revisit`,
    });
  });

  it('keep their slots among 80 trees with intervals', async () => {
    for (let index = 0; index < 80; index += 1) {
      await createIntervalTree(7 + index, '2027-01-09');
    }
    await Promise.all(['12-08', '12-09', '12-10'].map(createMemorialTree));

    await rebuildSchedule(diary);

    expect(listAlerts()).toHaveLength(60);
    expect(listAlerts().filter((alert) => alert.title === 'Remembering Dad')).toHaveLength(6);
  });
});

describe('interval alerts', () => {
  it('fire at 10:00 on the due date, then weekly', async () => {
    await createIntervalTree(30, '2027-01-01');

    await rebuildSchedule(diary);

    expect(listTimes().slice(0, 2)).toEqual(['2027-01-31 10:00', '2027-02-07 10:00']);
  });

  it('resume on the due weekday for an overdue tree', async () => {
    await createIntervalTree(30, '2026-11-01');

    await rebuildSchedule(diary);

    expect(listTimes()[0]).toBe('2027-01-12 10:00');
  });

  it.each([
    [9, '2027-01-10 10:00'],
    [10, '2027-01-17 10:00'],
  ])('for a tree due today, at %i:00, fire next at %s', async (hour, expectedTime) => {
    diary.platform.clock.setNow(new Date(2027, 0, 10, hour));
    await createIntervalTree(7, '2027-01-03');

    await rebuildSchedule(diary);

    expect(listTimes()[0]).toBe(expectedTime);
  });

  it('are shared by trees that fall due on one day', async () => {
    for (const name of ['Elm', 'Ash', 'Yew', 'Fir']) {
      await createIntervalTree(30, '2027-01-01', name);
    }

    await rebuildSchedule(diary);

    expect(listAlerts()[0]).toEqual({
      time: '2027-01-31 10:00',
      title: '4 trees are due a visit',
      body: 'Ash, Elm, Fir and 1 more',
      path: '/trees',
    });
  });

  it('join the weekly repeat of an overdue tree to a tree that falls due that day', async () => {
    await createIntervalTree(14, '2027-01-01', 'Ash');
    await createIntervalTree(21, '2027-01-01', 'Elm');

    await rebuildSchedule(diary);

    expect(listAlerts().slice(0, 2)).toMatchObject([
      { time: '2027-01-15 10:00', title: 'Ash is due a visit' },
      { time: '2027-01-22 10:00', title: '2 trees are due a visit' },
    ]);
  });

  it('move after a new visit', async () => {
    const treeId = await createIntervalTree(30, '2026-11-01');
    await rebuildSchedule(diary);
    await createTestVisit(diary, treeId, {
      takenAtLocal: '2027-01-10T11:00:00',
      utcOffsetMinutes: null,
    });

    await rebuildSchedule(diary);

    expect(listTimes()[0]).toBe('2027-02-09 10:00');
  });
});

describe('a rebuild', () => {
  it('neither schedules nor commits when nothing changed', async () => {
    await createIntervalTree(30, '2027-01-01');
    await rebuildSchedule(diary);
    const schedule = jest.spyOn(diary.platform.notifier, 'schedule');
    const write = jest.spyOn(diary.database, 'write');

    await rebuildSchedule(diary);

    expect(schedule).not.toHaveBeenCalled();
    expect(write).not.toHaveBeenCalled();
  });

  it('restores a cleared schedule without duplicates', async () => {
    await createMemorialTree('01-31');
    await rebuildSchedule(diary);
    diary.platform.notifier.scheduled.clear();

    await Promise.all([rebuildSchedule(diary), rebuildSchedule(diary)]);

    expect(listTimes()).toEqual(['2027-01-31 09:00', '2028-01-31 09:00']);
  });

  it('cancels the alerts of a muted reminder', async () => {
    const treeId = await createMemorialTree('01-31');
    await rebuildSchedule(diary);
    const [reminder] = await listTreeReminders(diary, treeId);
    await setReminderEnabled(diary, { id: reminder.id, enabled: false });

    await rebuildSchedule(diary);

    expect(listAlerts()).toEqual([]);
  });

  it('removes the alerts and the reminder of a deleted tree', async () => {
    const treeId = await createMemorialTree('01-31');
    await rebuildSchedule(diary);
    await writeRecords(diary, (writer) =>
      writer.update('tree', treeId, { deletedAt: '2027-01-10T12:00:00.000Z' }),
    );

    await rebuildSchedule(diary);

    expect(listAlerts()).toEqual([]);
    expect(await listTreeReminders(diary, treeId)).toEqual([]);
  });

  it('cancels the alerts of the previous account', async () => {
    await createMemorialTree('01-31');
    await rebuildSchedule(diary);

    await rebuildSchedule(await createTestDiary(diary.platform, 'another-user'));

    expect(listAlerts()).toEqual([]);
  });

  it('schedules nothing while notifications are denied', async () => {
    diary.platform.permissions.statuses.notifications = 'denied';
    await createMemorialTree('01-31');

    await rebuildSchedule(diary);

    expect(listAlerts()).toEqual([]);
  });
});
