import type { NotificationPayload } from '@/lib/platform';
import { reminderStrings } from '@/shared/constants/strings/reminders';

import type { Alert, ReminderTree } from '../types';
import {
  getIntervalFireAt,
  getNextIntervalDayOffset,
  getNextRemembranceAt,
  REPEAT_DAYS,
} from './fireTimes';

/** iOS keeps only the 64 earliest alerts of an app. */
const MAX_ALERT_COUNT = 60;
const MAX_LISTED_NAME_COUNT = 3;

const strings = reminderStrings.alert;

function buildRemembranceAlerts(trees: ReminderTree[], now: Date): Alert[] {
  const alerts = trees.flatMap(({ id, name, memorial, mutedKinds }) => {
    if (!memorial?.remembranceDay || mutedKinds.includes('remembrance')) {
      return [];
    }
    const payload = {
      title: strings.remembranceTitle(memorial.personName),
      body: strings.remembranceBody(name),
      path: `/tree/${id}/revisit`,
    };
    const nextFireAt = getNextRemembranceAt(memorial.remembranceDay, now);
    const followingFireAt = getNextRemembranceAt(memorial.remembranceDay, nextFireAt);
    return [nextFireAt, followingFireAt].map((fireAt) => ({ fireAt, payload }));
  });
  return alerts.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

function buildIntervalPayload(dueTrees: ReminderTree[]): NotificationPayload {
  const [tree] = dueTrees;
  if (tree !== undefined && dueTrees.length === 1) {
    return { title: strings.dueTitle(tree.name), body: strings.dueBody, path: `/tree/${tree.id}` };
  }
  const names = dueTrees.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  return {
    title: strings.sharedDueTitle(dueTrees.length),
    body: strings.sharedDueBody(names, dueTrees.length - names.length),
    path: '/trees',
  };
}

function buildIntervalAlerts(trees: ReminderTree[], now: Date, alertCount: number): Alert[] {
  const treesByDayOffset = new Map<number, ReminderTree[]>();
  function addTrees(dayOffset: number, dueTrees: ReminderTree[]): void {
    treesByDayOffset.set(dayOffset, (treesByDayOffset.get(dayOffset) ?? []).concat(dueTrees));
  }

  for (const tree of trees) {
    if (tree.dueAt !== null && !tree.mutedKinds.includes('interval')) {
      addTrees(getNextIntervalDayOffset(tree.dueAt, now), [tree]);
    }
  }

  const alerts: Alert[] = [];
  while (treesByDayOffset.size > 0 && alerts.length < alertCount) {
    const dayOffset = Math.min(...treesByDayOffset.keys());
    const dueTrees = treesByDayOffset.get(dayOffset) ?? [];
    alerts.push({
      fireAt: getIntervalFireAt(now, dayOffset),
      payload: buildIntervalPayload(dueTrees),
    });
    treesByDayOffset.delete(dayOffset);
    addTrees(dayOffset + REPEAT_DAYS, dueTrees);
  }
  return alerts;
}

/** Returns the next two alerts of each remembrance day, then interval alerts up to the limit. */
export function buildSchedule(trees: ReminderTree[], now: Date): Alert[] {
  const remembranceAlerts = buildRemembranceAlerts(trees, now).slice(0, MAX_ALERT_COUNT);
  const intervalAlertCount = MAX_ALERT_COUNT - remembranceAlerts.length;
  return [...remembranceAlerts, ...buildIntervalAlerts(trees, now, intervalAlertCount)];
}
