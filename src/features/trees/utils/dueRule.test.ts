import { getDueAt, getDueStatus } from './dueRule';

it('falls due reminderDays after the last visit', () => {
  expect(getDueAt(30, '2026-12-11T12:00:00.000Z')).toEqual(new Date('2027-01-10T12:00:00Z'));
});

it('never falls due without an interval', () => {
  expect(getDueAt(null, '2020-01-01T12:00:00.000Z')).toBeNull();
});

it.each([
  ['2027-01-09T23:59:59', 'notDue'],
  ['2027-01-10T11:59:59', 'laterToday'],
  ['2027-01-10T12:00:00', 'dueToday'],
  ['2027-01-11T00:00:00', 'overdue'],
])('at %s local time a tree due at noon on 10 January is %s', (now, expectedStatus) => {
  expect(getDueStatus(new Date('2027-01-10T12:00:00'), new Date(now))).toBe(expectedStatus);
});
