import { millisecondsInDay } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

export type DueStatus = 'notDue' | 'dueToday' | 'overdue';

/** A tree is due from `lastVisitAt + reminderDays` on. Returns `null` if it never falls due. */
export function getDueAt(reminderDays: number | null, lastVisitAt: string | null): Date | null {
  if (reminderDays === null || lastVisitAt === null) {
    return null;
  }
  return new Date(Date.parse(lastVisitAt) + reminderDays * millisecondsInDay);
}

export function getDueStatus(dueAt: Date | null, now: Date): DueStatus {
  if (dueAt === null || now < dueAt) {
    return 'notDue';
  }
  return isSameDay(dueAt, now) ? 'dueToday' : 'overdue';
}
