import { and, desc, eq, isNull } from 'drizzle-orm';

import { photos, visits, type TreeRow, type VisitRow } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isLivePhoto } from '../permissions/publicConditions.ts';
import { findLivePhotos, PHOTO_COLUMNS, type LivePhoto } from '../photos/livePhotos.ts';
import { FETCH_SIZE, isAfterCursor, toPage } from '../stories/paging.ts';
import { PERSON_COLUMNS, toPerson, type Person } from '../users/schemas.ts';

// These reads take the row that `getMemberTree` returns, which has checked the permission.

export interface DiaryVisitPage {
  /** `photos` holds only the uploaded ones, so it can be empty. */
  visits: (Pick<VisitRow, 'id' | 'takenAtLocal' | 'isDateEstimated' | 'note'> & {
    author: Person;
    photos: LivePhoto[];
  })[];
  nextCursor: string | null;
}

export interface VisitCover {
  id: string;
  takenAtLocal: string;
  photo: LivePhoto | null;
}

export async function listDiaryVisits(
  { db }: Dependencies,
  tree: TreeRow,
  cursor: string | undefined,
): Promise<DiaryVisitPage> {
  const fetchedRows = await db
    .select({ id: visits.id, visit: visits, author: PERSON_COLUMNS })
    .from(visits)
    .innerJoin(users, eq(users.id, visits.authorId))
    .where(
      and(
        eq(visits.treeId, tree.id),
        isNull(visits.deletedAt),
        isAfterCursor(cursor, visits.takenAt, visits.id),
      ),
    )
    .orderBy(desc(visits.takenAt), desc(visits.id))
    .limit(FETCH_SIZE);
  const { rows, nextCursor } = toPage(fetchedRows, ({ visit }) => visit.takenAt);

  const photosByVisitId = await findLivePhotos(db, rows);

  return {
    visits: rows.map(({ visit, author }) => ({
      ...visit,
      author: toPerson(author),
      photos: photosByVisitId.get(visit.id) ?? [],
    })),
    nextCursor,
  };
}

/** Lists every live visit with its first uploaded photo, oldest first. */
export function listVisitCovers({ db }: Dependencies, tree: TreeRow): Promise<VisitCover[]> {
  return db
    .selectDistinctOn([visits.takenAt, visits.id], {
      id: visits.id,
      takenAtLocal: visits.takenAtLocal,
      photo: PHOTO_COLUMNS,
    })
    .from(visits)
    .leftJoin(photos, and(eq(photos.visitId, visits.id), isLivePhoto))
    .where(and(eq(visits.treeId, tree.id), isNull(visits.deletedAt)))
    .orderBy(visits.takenAt, visits.id, photos.sortIndex, photos.id);
}
