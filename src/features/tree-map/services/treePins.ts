import { desc, eq, sql } from 'drizzle-orm';

import type { MapPin } from '@/features/map/core';
import { isLiveTree, photos, selectCoverPhotoId, selectLastVisitId, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Returns a pin for every tree. The tree that was last added or revisited comes first. */
export function listTreePins(diary: Diary): Promise<MapPin[]> {
  const { id, lat, lng, name } = trees;
  return diary.database.read
    .select({ id, lat, lng, label: name, thumbnailPath: photos.thumbnailPath })
    .from(trees)
    .leftJoin(visits, eq(visits.id, selectLastVisitId(trees.id)))
    .leftJoin(photos, eq(photos.id, selectCoverPhotoId(visits.id)))
    .where(isLiveTree)
    .orderBy(
      desc(sql`coalesce(${visits.createdAt}, ${trees.createdAt})`),
      desc(visits.takenAt),
      id,
    );
}
