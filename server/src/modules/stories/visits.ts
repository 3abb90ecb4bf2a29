import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { prepareOnce } from '../../db/prepareOnce.ts';
import { photos, trees, visits } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import { isLivePhoto, isVisibleVisit, type ViewerId } from '../permissions/publicConditions.ts';
import { formatPhotoUrl } from '../photos/keys.ts';
import { findLivePhotos, type LivePhoto } from '../photos/livePhotos.ts';
import { PERSON_COLUMNS, toPerson } from '../users/schemas.ts';
import { FETCH_SIZE, toPage } from './paging.ts';
import { TREE_ID, VIEWER_ID, type StoryParameters } from './parameters.ts';
import type { FeedItem, FeedPage, StoryPhoto } from './schemas.ts';

export const STORY_IDENTITY_COLUMNS = {
  id: trees.id,
  name: trees.name,
  species: trees.species,
  isMemorial: sql<boolean>`${trees.memorial} IS NOT NULL`,
};

function toStoryPhoto({ id, width, height, alignment }: LivePhoto): StoryPhoto {
  return {
    id,
    width,
    height,
    alignment,
    thumbnailUrl: formatPhotoUrl(id, 'thumbnail'),
    displayUrl: formatPhotoUrl(id, 'display'),
  };
}

/** Selects the visits that match `condition` and that the viewer may see. */
function selectVisits(
  db: Queryable,
  viewerId: ViewerId,
  condition: SQL | undefined,
  order: typeof asc,
  limit: number,
) {
  return db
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
}

type SelectedVisit = Awaited<ReturnType<typeof selectVisits>>[number];

const getNewestVisitsQuery = prepareOnce((db) =>
  selectVisits(db, VIEWER_ID, eq(visits.treeId, TREE_ID), desc, FETCH_SIZE).prepare(
    'story_newest_visits',
  ),
);

const getOldestVisitQuery = prepareOnce((db) =>
  selectVisits(db, VIEWER_ID, eq(visits.treeId, TREE_ID), asc, 1).prepare('story_oldest_visit'),
);

async function attachPhotos(db: Queryable, rows: SelectedVisit[]): Promise<FeedItem[]> {
  const photosByVisitId = await findLivePhotos(db, rows);
  // A visit can lose its last photo between the two queries.
  return rows.flatMap((row) => {
    const visitPhotos = photosByVisitId.get(row.id)?.map(toStoryPhoto);
    return visitPhotos ? { ...row, author: toPerson(row.author), photos: visitPhotos } : [];
  });
}

async function buildPage(db: Queryable, fetchedRows: SelectedVisit[]): Promise<FeedPage> {
  const { rows, nextCursor } = toPage(fetchedRows, ({ takenAt }) => takenAt);
  return { visits: await attachPhotos(db, rows), nextCursor };
}

export async function findVisitPage(
  db: Queryable,
  viewerId: string | null,
  condition: SQL | undefined,
): Promise<FeedPage> {
  return buildPage(db, await selectVisits(db, viewerId, condition, desc, FETCH_SIZE));
}

export async function findFirstVisitPage(
  db: Queryable,
  parameters: StoryParameters,
): Promise<FeedPage & { oldestVisit: FeedItem | null }> {
  const page = await buildPage(db, await getNewestVisitsQuery(db).execute(parameters));
  const lastVisits =
    page.nextCursor === null
      ? page.visits
      : await attachPhotos(db, await getOldestVisitQuery(db).execute(parameters));
  return { ...page, oldestVisit: lastVisits.at(-1) ?? null };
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
