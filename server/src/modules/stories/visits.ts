import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';

import { groupBy } from '../../collections.ts';
import { matchAny } from '../../db/bulk.ts';
import type { Queryable } from '../../db/client.ts';
import { photos, trees, visits, type PhotoRow } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import { isLivePhoto, isVisibleVisit } from '../permissions/publicConditions.ts';
import { formatPhotoUrl } from '../photos/keys.ts';
import { PERSON_COLUMNS, toPerson } from '../users/schemas.ts';
import { FETCH_SIZE, toPage } from './paging.ts';
import type { FeedItem, FeedPage, StoryPhoto } from './schemas.ts';

export const STORY_IDENTITY_COLUMNS = {
  id: trees.id,
  name: trees.name,
  species: trees.species,
  isMemorial: sql<boolean>`${trees.memorial} IS NOT NULL`,
};

function toStoryPhoto({ id, width, height, alignment }: PhotoRow): StoryPhoto {
  return {
    id,
    width,
    height,
    alignment,
    thumbnailUrl: formatPhotoUrl(id, 'thumbnail'),
    displayUrl: formatPhotoUrl(id, 'display'),
  };
}

/** Reads the visits that match `condition` and that the viewer may see, in two queries. */
async function findVisits(
  db: Queryable,
  viewerId: string | null,
  condition: SQL | undefined,
  order: typeof asc,
  limit: number,
): Promise<(FeedItem & { takenAt: Date })[]> {
  const rows = await db
    .select({
      id: visits.id,
      takenAt: visits.takenAt,
      takenAtLocal: visits.takenAtLocal,
      isDateEstimated: visits.isDateEstimated,
      note: visits.note,
      author: PERSON_COLUMNS,
      story: STORY_IDENTITY_COLUMNS,
    })
    .from(visits)
    .innerJoin(trees, eq(trees.id, visits.treeId))
    .innerJoin(users, eq(users.id, visits.authorId))
    .where(and(condition, isVisibleVisit(viewerId)))
    .orderBy(order(visits.takenAt), order(visits.id))
    .limit(limit);

  const visitIds = rows.map(({ id }) => id);
  const photoRows = await db
    .select()
    .from(photos)
    .where(and(matchAny(photos.visitId, visitIds), isLivePhoto))
    .orderBy(photos.sortIndex, photos.id);
  const photosByVisitId = groupBy(photoRows, ({ visitId }) => visitId);

  // A visit can lose its last photo between the two queries.
  return rows.flatMap((row) => {
    const visitPhotos = photosByVisitId.get(row.id)?.map(toStoryPhoto);
    return visitPhotos ? { ...row, author: toPerson(row.author), photos: visitPhotos } : [];
  });
}

export async function findVisitPage(
  db: Queryable,
  viewerId: string | null,
  condition: SQL | undefined,
): Promise<FeedPage> {
  const fetchedRows = await findVisits(db, viewerId, condition, desc, FETCH_SIZE);
  const { rows, nextCursor } = toPage(fetchedRows, ({ takenAt }) => takenAt);
  return { visits: rows, nextCursor };
}

export async function findOldestVisit(
  db: Queryable,
  viewerId: string | null,
  treeId: string,
): Promise<FeedItem | null> {
  const [visit] = await findVisits(db, viewerId, eq(visits.treeId, treeId), asc, 1);
  return visit ?? null;
}

/** Selects the id of the first photo of the newest visit that matches `condition` in a row of `trees`. */
export function selectCoverPhotoId(condition: SQL | undefined): SQL<string | null> {
  const query = sql`
    SELECT ${photos.id} FROM ${visits} JOIN ${photos} ON ${photos.visitId} = ${visits.id}
    WHERE ${visits.treeId} = ${trees.id} AND ${isLivePhoto} AND ${condition}
    ORDER BY ${visits.takenAt} DESC, ${visits.id} DESC, ${photos.sortIndex}, ${photos.id}
    LIMIT 1
  `;
  // Drizzle drops the table names of a selected expression's top-level columns, so these are nested.
  return sql`(${query})`;
}
