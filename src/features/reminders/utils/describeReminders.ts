import { reminderStrings } from '@/shared/constants/strings/reminders';
import { formatInstant } from '@/shared/utils/formatDate';

import type { Reminder } from '../types';

export function describeReminder({ enabled, nextFireAt }: Reminder): string {
  return enabled && nextFireAt !== null
    ? reminderStrings.next(formatInstant(nextFireAt, 'medium'), formatInstant(nextFireAt, 'time'))
    : reminderStrings.muted;
}

/** Names the date of the earliest alert among `reminders`. */
export function summarizeReminders(reminders: Reminder[]): string {
  if (reminders.length === 0) {
    return reminderStrings.summaryNone;
  }
  const [fireAt] = reminders
    .flatMap(({ enabled, nextFireAt }) => (enabled && nextFireAt !== null ? [nextFireAt] : []))
    .sort();
  return fireAt === undefined
    ? reminderStrings.muted
    : reminderStrings.summary(formatInstant(fireAt, 'medium'));
}
