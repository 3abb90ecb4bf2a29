import { and, sql } from 'drizzle-orm';

import { groupBy } from '../../collections.ts';
import type { Queryable } from '../../db/client.ts';
import { prepareOnce } from '../../db/prepareOnce.ts';
import { photos, type PhotoRow } from '../../db/schema/trees.ts';
import { isLivePhoto } from '../permissions/publicConditions.ts';

/** What a page needs to lay out a photo. */
export const PHOTO_COLUMNS = {
  id: photos.id,
  visitId: photos.visitId,
  width: photos.width,
  height: photos.height,
  alignment: photos.alignment,
};

export type LivePhoto = Pick<PhotoRow, keyof typeof PHOTO_COLUMNS>;

const getLivePhotosQuery = prepareOnce((db) =>
  db
    .select(PHOTO_COLUMNS)
    .from(photos)
    .where(and(sql`${photos.visitId} = ANY(${sql.placeholder('visitIds')})`, isLivePhoto))
    .orderBy(photos.sortIndex, photos.id)
    .prepare('live_photos'),
);

/** Returns the uploaded photos by visit id, cover first. It checks no permission. */
export async function findLivePhotos(
  db: Queryable,
  visitRows: { id: string }[],
): Promise<Map<string, LivePhoto[]>> {
  const rows = await getLivePhotosQuery(db).execute({ visitIds: visitRows.map(({ id }) => id) });
  return groupBy(rows, ({ visitId }) => visitId);
}
