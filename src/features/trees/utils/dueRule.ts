import { millisecondsInDay } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

/** A `laterToday` tree is not due yet, but its 10:00 alert may have arrived. */
export type DueStatus = 'notDue' | 'laterToday' | 'dueToday' | 'overdue';

/** A tree is due from `lastVisitAt + reminderDays` on. Returns `null` if it never falls due. */
export function getDueAt(reminderDays: number | null, lastVisitAt: string | null): Date | null {
  if (reminderDays === null || lastVisitAt === null) {
    return null;
  }
  return new Date(Date.parse(lastVisitAt) + reminderDays * millisecondsInDay);
}

export function getDueStatus(dueAt: Date | null, now: Date): DueStatus {
  if (dueAt === null) {
    return 'notDue';
  }
  if (now < dueAt) {
    return isSameDay(dueAt, now) ? 'laterToday' : 'notDue';
  }
  return isSameDay(dueAt, now) ? 'dueToday' : 'overdue';
}
