import { and, desc, eq, isNull } from 'drizzle-orm';

import { groupBy } from '../../collections.ts';
import { matchAny } from '../../db/bulk.ts';
import {
  photos,
  visits,
  type PhotoRow,
  type TreeRow,
  type VisitRow,
} from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isLivePhoto } from '../permissions/publicConditions.ts';
import { FETCH_SIZE, isAfterCursor, toPage } from '../stories/paging.ts';
import { PERSON_COLUMNS, toPerson, type Person } from '../users/schemas.ts';

// These reads take the row that `getMemberTree` returns, which has checked the permission.

const PHOTO_COLUMNS = {
  id: photos.id,
  visitId: photos.visitId,
  width: photos.width,
  height: photos.height,
  alignment: photos.alignment,
};

type DiaryPhoto = Pick<PhotoRow, keyof typeof PHOTO_COLUMNS>;

export interface DiaryVisitPage {
  /** `photos` holds only the uploaded ones, so it can be empty. */
  visits: (Pick<VisitRow, 'id' | 'takenAtLocal' | 'isDateEstimated' | 'note'> & {
    author: Person;
    photos: DiaryPhoto[];
  })[];
  nextCursor: string | null;
}

export interface VisitCover {
  id: string;
  takenAtLocal: string;
  photo: DiaryPhoto | null;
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

  const visitIds = rows.map(({ id }) => id);
  const photoRows = await db
    .select(PHOTO_COLUMNS)
    .from(photos)
    .where(and(matchAny(photos.visitId, visitIds), isLivePhoto))
    .orderBy(photos.sortIndex, photos.id);
  const photosByVisitId = groupBy(photoRows, ({ visitId }) => visitId);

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
