import type { Memorial, reminders } from '@/lib/db';
import type { NotificationPayload } from '@/lib/platform';

export type Reminder = typeof reminders.$inferSelect;
export type ReminderKind = Reminder['kind'];

/** What the schedule needs to know about one live tree. */
export interface ReminderTree {
  id: string;
  name: string;
  /** `null` if the tree has no interval or no visit. */
  dueAt: Date | null;
  memorial: Memorial | null;
  mutedKinds: ReminderKind[];
}

export interface Alert {
  fireAt: Date;
  payload: NotificationPayload;
}
