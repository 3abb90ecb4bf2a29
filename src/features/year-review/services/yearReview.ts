import { and, count, notInArray, type SQL, sql } from 'drizzle-orm';

import {
  isCoverPhoto,
  isInYear,
  isLiveVisit,
  isLiveVisitInTree,
  type Photo,
  photos,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { getSeason } from '@/shared/utils/seasons';

import { isFirstVisitedIn, listYearTrees, type YearTree } from './yearTrees';

/** Each collage photo is the one nearest to its month, so that the three show different seasons. */
const COLLAGE_MONTHS = [4, 10, 7];
const SEASON_COUNT = 4;

/** From 1 to 12. */
const visitMonth = sql<number>`cast(substr(${visits.takenAtLocal}, 6, 2) as integer)`;

export interface CollagePhoto extends Pick<Photo, 'localPath' | 'thumbnailPath'> {
  visitId: string;
  treeId: string;
  treeName: string;
}

export interface YearReview {
  year: number;
  treeCount: number;
  newTreeCount: number;
  visitCount: number;
  /** January first. */
  monthlyVisitCounts: number[];
  mostVisitedTree: YearTree & { isVisitedInEverySeason: boolean };
  /** Up to three, of the most visited trees. */
  collagePhotos: CollagePhoto[];
}

function isTreeVisitInYear(treeId: string, year: number): SQL | undefined {
  return and(isLiveVisitInTree(treeId), isInYear(year));
}

async function countMonthlyVisits(diary: Diary, condition: SQL | undefined): Promise<number[]> {
  const rows = await diary.database.read
    .select({ month: visitMonth, count: count() })
    .from(visits)
    .where(condition)
    .groupBy(visitMonth);
  return Array.from(
    { length: 12 },
    (_, index) => rows.find((row) => row.month === index + 1)?.count ?? 0,
  );
}

async function countVisitedTrees(
  diary: Diary,
  year: number,
): Promise<Pick<YearReview, 'treeCount' | 'newTreeCount'>> {
  const { read } = diary.database;
  const visited = read
    .selectDistinct({ treeId: sql`+${visits.treeId}`.as('visitedTreeId') })
    .from(visits)
    .where(and(isInYear(year), isLiveVisit))
    .as('visited');
  const [counts] = await read
    .select({
      treeCount: count(),
      newTreeCount: sql`total(${isFirstVisitedIn(year, visited.treeId)})`.mapWith(Number),
    })
    .from(visited);
  return counts ?? { treeCount: 0, newTreeCount: 0 };
}

/** With fewer than three `topTrees`, a tree appears again with another visit. */
async function listCollagePhotos(
  diary: Diary,
  year: number,
  topTrees: YearTree[],
): Promise<CollagePhoto[]> {
  const collagePhotos: CollagePhoto[] = [];
  for (const [index, month] of COLLAGE_MONTHS.entries()) {
    const tree = topTrees[index % topTrees.length];
    if (tree === undefined) {
      break;
    }
    const usedVisitIds = collagePhotos.map((photo) => photo.visitId);
    const rows = await diary.database.read
      .select({
        visitId: visits.id,
        localPath: photos.localPath,
        thumbnailPath: photos.thumbnailPath,
      })
      .from(visits)
      .innerJoin(photos, isCoverPhoto)
      .where(and(isTreeVisitInYear(tree.id, year), notInArray(visits.id, usedVisitIds)))
      .orderBy(sql`abs(${visitMonth} - ${month})`, visits.takenAt)
      .limit(1);
    collagePhotos.push(...rows.map((row) => ({ ...row, treeId: tree.id, treeName: tree.name })));
  }
  return collagePhotos;
}

async function isVisitedInEverySeason(
  diary: Diary,
  tree: YearTree,
  year: number,
): Promise<boolean> {
  const monthlyCounts = await countMonthlyVisits(diary, isTreeVisitInYear(tree.id, year));
  const seasons = monthlyCounts.flatMap((visitCount, index) =>
    visitCount > 0 ? [getSeason(index + 1, tree.lat)] : [],
  );
  return new Set(seasons).size === SEASON_COUNT;
}

/** Returns `null` for a year without visits. */
export async function getYearReview(diary: Diary, year: number): Promise<YearReview | null> {
  const topTrees = await listYearTrees(diary, year, { limit: COLLAGE_MONTHS.length, offset: 0 });
  const [topTree] = topTrees;
  if (topTree === undefined) {
    return null;
  }
  const monthlyVisitCounts = await countMonthlyVisits(diary, and(isInYear(year), isLiveVisit));
  return {
    year,
    ...(await countVisitedTrees(diary, year)),
    visitCount: monthlyVisitCounts.reduce((sum, visitCount) => sum + visitCount),
    monthlyVisitCounts,
    mostVisitedTree: {
      ...topTree,
      isVisitedInEverySeason: await isVisitedInEverySeason(diary, topTree, year),
    },
    collagePhotos: await listCollagePhotos(diary, year, topTrees),
  };
}
