import { commonStrings } from '../constants/strings/common';
import type { Option } from '../types/option';
import { formatCount } from './formatNumber';

const labels = commonStrings.reminderIntervals;

const STANDARD_OPTIONS: Option<number | null>[] = [
  { value: null, label: labels.off },
  { value: 7, label: labels.weekly },
  { value: 14, label: labels.fortnightly },
  { value: 30, label: labels.monthly },
  { value: 91, label: labels.seasonal },
  { value: 182, label: labels.halfYearly },
  { value: 365, label: labels.yearly },
];

/** Returns the standard intervals in days, and `selectedDays` too if it is not one of them. */
export function getReminderOptions(selectedDays: number | null): Option<number | null>[] {
  if (selectedDays === null || STANDARD_OPTIONS.some(({ value }) => value === selectedDays)) {
    return STANDARD_OPTIONS;
  }
  const label = labels.custom(formatCount(selectedDays, 'day'));
  return [...STANDARD_OPTIONS, { value: selectedDays, label }];
}
