import { getReminderOptions } from './reminderIntervals';

it('lists a standard interval once', () => {
  expect(getReminderOptions(30).filter(({ value }) => value === 30)).toEqual([
    { value: 30, label: 'Monthly' },
  ]);
});

it('adds a selected interval that is not standard', () => {
  expect(getReminderOptions(45).at(-1)).toEqual({ value: 45, label: 'Every 45 days' });
});
