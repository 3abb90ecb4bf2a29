import { and, count, desc, eq, type SQL } from 'drizzle-orm';

import {
  isLivePhotoInVisit,
  isLiveTree,
  isLiveVisitInTree,
  type Photo,
  photos,
  trees,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';

import type { RecordCounts } from '../types';

const SAMPLE_PHOTO_COUNT = 3;

function isExportedTree(treeId: string | undefined): SQL | undefined {
  return and(isLiveTree, treeId === undefined ? undefined : eq(trees.id, treeId));
}

export interface ExportedPhoto extends Pick<Photo, 'id' | 'localPath'> {
  takenAtLocal: string;
  utcOffsetMinutes: number | null;
  /** The tree's pin, which the user can correct, unlike the position of a visit. */
  location: { lat: number; lng: number };
}

/** Returns the live photos of one tree, or of all trees, oldest first. */
export function listExportedPhotos(diary: Diary, treeId?: string): Promise<ExportedPhoto[]> {
  return diary.database.read
    .select({
      id: photos.id,
      localPath: photos.localPath,
      takenAtLocal: visits.takenAtLocal,
      utcOffsetMinutes: visits.utcOffsetMinutes,
      location: { lat: trees.lat, lng: trees.lng },
    })
    .from(trees)
    .innerJoin(visits, isLiveVisitInTree(trees.id))
    .innerJoin(photos, isLivePhotoInVisit(visits.id))
    .where(isExportedTree(treeId))
    .orderBy(visits.takenAt, visits.id, photos.sortIndex);
}

export interface ExportSummary extends RecordCounts {
  /** Set if the summary is of one tree. */
  treeName: string | null;
  latestPhotos: Pick<Photo, 'id' | 'localPath' | 'thumbnailPath'>[];
}

export async function getExportSummary(diary: Diary, treeId?: string): Promise<ExportSummary> {
  const { read } = diary.database;
  const isExported = isExportedTree(treeId);
  const treeRows = await read.select({ name: trees.name }).from(trees).where(isExported);
  const visitTotal = await read
    .select({ count: count() })
    .from(trees)
    .innerJoin(visits, isLiveVisitInTree(trees.id))
    .where(isExported)
    .get();
  const photoTotal = await read
    .select({ count: count() })
    .from(trees)
    .innerJoin(visits, isLiveVisitInTree(trees.id))
    .innerJoin(photos, isLivePhotoInVisit(visits.id))
    .where(isExported)
    .get();
  const latestPhotos = await read
    .select({ id: photos.id, localPath: photos.localPath, thumbnailPath: photos.thumbnailPath })
    .from(visits)
    .innerJoin(trees, isLiveVisitInTree(trees.id))
    .innerJoin(photos, isLivePhotoInVisit(visits.id))
    .where(isExported)
    .orderBy(desc(visits.takenAtLocal))
    .limit(SAMPLE_PHOTO_COUNT);
  return {
    treeCount: treeRows.length,
    visitCount: visitTotal?.count ?? 0,
    photoCount: photoTotal?.count ?? 0,
    treeName: treeId === undefined ? null : (treeRows[0]?.name ?? null),
    latestPhotos,
  };
}
