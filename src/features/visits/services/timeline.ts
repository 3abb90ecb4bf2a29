import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import {
  isInList,
  type Photo,
  photos,
  selectLiveTree,
  type Tree,
  users,
  type Visit,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';
import type { PageRange } from '@/shared/types/paging';

export interface TimelineVisit {
  visit: Visit;
  /** The cover is first. Empty until the visit's photo rows are pulled. */
  photos: Photo[];
  /** `null` for a guest, and for a user whose row has not been pulled. */
  author: { displayName: string; avatarUrl: string | null } | null;
}

export interface VisitDetails extends TimelineVisit {
  tree: Tree;
}

async function selectTimelineVisits(
  { database }: Diary,
  where: SQL,
  { limit, offset }: PageRange,
): Promise<TimelineVisit[]> {
  const rows = await database.read
    .select({
      visit: visits,
      author: { displayName: users.displayName, avatarUrl: users.avatarUrl },
    })
    .from(visits)
    .leftJoin(users, eq(users.id, visits.authorId))
    .where(and(where, isNull(visits.deletedAt)))
    .orderBy(desc(visits.takenAt), desc(visits.id))
    .limit(limit)
    .offset(offset);
  const visitIds = rows.map(({ visit }) => visit.id);
  const photoRows = await database.read
    .select()
    .from(photos)
    .where(and(isInList(photos.visitId, visitIds), isNull(photos.deletedAt)))
    .orderBy(photos.sortIndex);
  return rows.map((row) => ({
    ...row,
    photos: photoRows.filter((photo) => photo.visitId === row.visit.id),
  }));
}

/** Returns one page of the tree's live visits, newest first. */
export function listTimelineVisits(
  diary: Diary,
  treeId: string,
  range: PageRange,
): Promise<TimelineVisit[]> {
  return selectTimelineVisits(diary, eq(visits.treeId, treeId), range);
}

/** Returns `null` if the visit or its tree is unknown or deleted. */
export async function getVisitDetails(diary: Diary, visitId: string): Promise<VisitDetails | null> {
  const [entry] = await selectTimelineVisits(diary, eq(visits.id, visitId), {
    limit: 1,
    offset: 0,
  });
  if (entry === undefined) {
    return null;
  }
  const tree = await selectLiveTree(diary.database.read, entry.visit.treeId);
  return tree === undefined ? null : { ...entry, tree };
}
