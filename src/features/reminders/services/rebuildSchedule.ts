import { Mutex } from 'async-mutex';

import type { Diary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import type { Alert } from '../types';
import { buildSchedule } from '../utils/buildSchedule';
import { listReminderTrees, updateReminderRows } from './reminderRows';

/** The device has one schedule, so rebuilds must not interleave, even for different diaries. */
const scheduleMutex = new Mutex();

/** An alert's id is the hash of its time and text, so comparing ids finds every difference. */
async function applySchedule({ crypto, notifier }: Platform, alerts: Alert[]): Promise<void> {
  const alertsById = new Map<string, Alert>();
  for (const alert of alerts) {
    alertsById.set(
      await crypto.computeSha256(new TextEncoder().encode(JSON.stringify(alert))),
      alert,
    );
  }

  const scheduledIds = new Set(await notifier.listScheduledIds());
  for (const id of scheduledIds) {
    if (!alertsById.has(id)) {
      await notifier.cancel(id);
    }
  }
  for (const [id, { fireAt, payload }] of alertsById) {
    if (!scheduledIds.has(id)) {
      await notifier.schedule(id, fireAt, payload);
    }
  }
}

/** Makes the device's scheduled alerts match `diary`, and leaves the unchanged ones alone. */
export function rebuildSchedule(diary: Diary): Promise<void> {
  return scheduleMutex.runExclusive(async () => {
    const { platform } = diary;
    const now = platform.clock.getNow();
    const trees = await listReminderTrees(diary);
    await updateReminderRows(diary, trees, now);
    const isAllowed = (await platform.permissions.getStatus('notifications')) === 'granted';
    await applySchedule(platform, isAllowed ? buildSchedule(trees, now) : []);
  });
}
