import { findNearestTown } from '@/features/gazetteer/core';
import { importStrings } from '@/shared/constants/strings/import';
import { getLocalDay } from '@/shared/utils/localTime';

import type { ImportGroup } from '../types';

const { review: strings } = importStrings;

export type GroupStatus = keyof typeof strings.statuses;

export function getGroupStatus({ isLeftOut, tree, location }: ImportGroup): GroupStatus {
  if (isLeftOut) {
    return 'leftOut';
  }
  if (tree !== null) {
    return 'existing';
  }
  return location === null ? 'needsPin' : 'new';
}

function findTown({ location }: ImportGroup): string | null {
  return location === null ? null : findNearestTown(location);
}

/** Returns the tree's name, or a description of a tree that has none yet. */
export function getGroupName(group: ImportGroup): string {
  if (group.tree !== null || group.name !== '') {
    return group.tree?.name ?? group.name;
  }
  return group.location === null ? strings.noPlace : importStrings.defaultName(findTown(group));
}

/** Returns a line such as "12 visits · near Bath". */
export function describeGroup(group: ImportGroup): string {
  const days = [...new Set(group.photos.map(({ capture }) => getLocalDay(capture.takenAtLocal)))];
  const years = [...new Set([days[0], days.at(-1)].map((day) => day?.slice(0, 4)))].join(' – ');
  const areDatesEstimated = group.photos.every(({ capture }) => capture.isDateEstimated);
  const dates = areDatesEstimated ? strings.datesEstimated : years;
  if (group.isLeftOut) {
    return `${strings.photoCount(group.photos.length)} · ${dates}`;
  }
  if (group.tree !== null) {
    return `${strings.addsVisits(days.length)} · ${dates}`;
  }
  const town = findTown(group);
  return `${strings.visitCount(days.length)} · ${town === null ? dates : strings.near(town)}`;
}
