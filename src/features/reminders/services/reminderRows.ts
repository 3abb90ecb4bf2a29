import { and, eq, isNotNull, or, sql } from 'drizzle-orm';

import { getDueAt } from '@/features/trees/core';
import {
  isInList,
  isLastVisit,
  isLiveTree,
  MAX_ROWS_PER_STATEMENT,
  reminders,
  trees,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { splitIntoChunks } from '@/shared/utils/splitIntoChunks';

import type { Reminder, ReminderKind, ReminderTree } from '../types';
import {
  getIntervalFireAt,
  getNextIntervalDayOffset,
  getNextRemembranceAt,
} from '../utils/fireTimes';

export function listTreeReminders(diary: Diary, treeId: string): Promise<Reminder[]> {
  return diary.database.read
    .select()
    .from(reminders)
    .where(eq(reminders.treeId, treeId))
    .orderBy(reminders.kind);
}

/** Mutes or unmutes one reminder, on this device only. */
export async function setReminderEnabled(
  diary: Diary,
  { id, enabled }: Pick<Reminder, 'id' | 'enabled'>,
): Promise<void> {
  await diary.database.write((tx) =>
    tx.update(reminders).set({ enabled }).where(eq(reminders.id, id)),
  );
}

function getReminderId(treeId: string, kind: ReminderKind): string {
  return `${treeId}/${kind}`;
}

/** Returns the live trees that have an interval or a memorial, by name. */
export async function listReminderTrees(diary: Diary): Promise<ReminderTree[]> {
  const { read } = diary.database;
  const mutedRows = await read
    .select({ id: reminders.id })
    .from(reminders)
    .where(eq(reminders.enabled, false));
  const mutedIds = new Set(mutedRows.map(({ id }) => id));
  const treeRows = await read
    .select({
      id: trees.id,
      name: trees.name,
      memorial: trees.memorial,
      reminderDays: trees.reminderDays,
      lastVisitAt: visits.takenAt,
    })
    .from(trees)
    .leftJoin(visits, isLastVisit)
    .where(and(isLiveTree, or(isNotNull(trees.reminderDays), isNotNull(trees.memorial))))
    .orderBy(trees.sortName, trees.id);

  return treeRows.map(({ id, name, memorial, reminderDays, lastVisitAt }) => ({
    id,
    name,
    memorial,
    dueAt: getDueAt(reminderDays, lastVisitAt),
    mutedKinds: reminders.kind.enumValues.filter((kind) => mutedIds.has(getReminderId(id, kind))),
  }));
}

function buildRows(tree: ReminderTree, now: Date): Omit<Reminder, 'enabled'>[] {
  const remembranceDay = tree.memorial?.remembranceDay;
  const fireTimes = {
    interval: tree.dueAt && getIntervalFireAt(now, getNextIntervalDayOffset(tree.dueAt, now)),
    remembrance: remembranceDay ? getNextRemembranceAt(remembranceDay, now) : null,
  };
  return reminders.kind.enumValues.flatMap((kind) => {
    const nextFireAt = fireTimes[kind]?.toISOString();
    return nextFireAt === undefined
      ? []
      : [{ id: getReminderId(tree.id, kind), treeId: tree.id, kind, nextFireAt }];
  });
}

/** Keeps one row for each reminder. It commits only on a difference, since a commit reruns it. */
export async function updateReminderRows(
  diary: Diary,
  reminderTrees: ReminderTree[],
  now: Date,
): Promise<void> {
  const storedRows = await diary.database.read
    .select({ id: reminders.id, nextFireAt: reminders.nextFireAt })
    .from(reminders);
  const storedFireTimes = new Map(storedRows.map((row) => [row.id, row.nextFireAt]));
  const rows = reminderTrees.flatMap((tree) => buildRows(tree, now));
  const ids = new Set(rows.map(({ id }) => id));
  const changedRows = rows.filter((row) => storedFireTimes.get(row.id) !== row.nextFireAt);
  const obsoleteIds = [...storedFireTimes.keys()].filter((id) => !ids.has(id));
  if (changedRows.length === 0 && obsoleteIds.length === 0) {
    return;
  }

  await diary.database.write(async (tx) => {
    await tx.delete(reminders).where(isInList(reminders.id, obsoleteIds));
    for (const chunk of splitIntoChunks(changedRows, MAX_ROWS_PER_STATEMENT)) {
      await tx
        .insert(reminders)
        .values(chunk)
        .onConflictDoUpdate({
          target: reminders.id,
          set: { nextFireAt: sql`excluded.nextFireAt` },
        });
    }
  });
}
