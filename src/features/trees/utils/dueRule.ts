const MS_PER_DAY = 86_400_000;

/** A tree is due from `lastVisitAt + reminderDays` on. Returns `null` if it never falls due. */
export function getDueAt(reminderDays: number | null, lastVisitAt: string | null): Date | null {
  if (reminderDays === null || lastVisitAt === null) {
    return null;
  }
  return new Date(Date.parse(lastVisitAt) + reminderDays * MS_PER_DAY);
}
