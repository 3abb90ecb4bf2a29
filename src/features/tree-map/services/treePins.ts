import { desc, sql } from 'drizzle-orm';

import type { MapPin } from '@/features/map/core';
import { isCoverPhoto, isLastVisit, isLiveTree, photos, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Returns a pin for every tree. The tree that was last added or revisited comes first. */
export function listTreePins(diary: Diary): Promise<MapPin[]> {
  const { id, lat, lng, name } = trees;
  return diary.database.read
    .select({ id, lat, lng, label: name, thumbnailPath: photos.thumbnailPath })
    .from(trees)
    .leftJoin(visits, isLastVisit)
    .leftJoin(photos, isCoverPhoto)
    .where(isLiveTree)
    .orderBy(
      desc(sql`coalesce(${visits.createdAt}, ${trees.createdAt})`),
      desc(visits.takenAt),
      id,
    );
}
