import { reminderStrings } from '@/shared/constants/strings/reminders';
import { type DateStyle, formatLocalDate } from '@/shared/utils/formatDate';
import { getDeviceCaptureTime } from '@/shared/utils/localTime';

import type { Reminder } from '../types';

function formatFireAt(fireAt: string, style: DateStyle): string {
  return formatLocalDate(getDeviceCaptureTime(new Date(fireAt)).takenAtLocal, style);
}

export function describeReminder({ enabled, nextFireAt }: Reminder): string {
  return enabled && nextFireAt !== null
    ? reminderStrings.next(formatFireAt(nextFireAt, 'medium'), formatFireAt(nextFireAt, 'time'))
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
    : reminderStrings.summary(formatFireAt(fireAt, 'dayMonth'));
}
