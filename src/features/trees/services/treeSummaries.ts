import { and, eq, type SQL, sql } from 'drizzle-orm';

import {
  isCoverPhoto,
  isLastVisit,
  isLiveTree,
  type Photo,
  photos,
  type Tree,
  trees,
  type Visit,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';

export interface TreeSummary {
  tree: Tree;
  /** `null` if every visit was deleted, or none has been pulled yet. */
  lastVisit: Visit | null;
  /** The cover of `lastVisit`. */
  cover: Photo | null;
  visitCount: number;
}

export interface TreeSummaryQuery {
  /** May refer to `trees`, and to `visits` for the last visit. */
  where?: SQL;
  orderBy?: SQL[];
  limit: number;
  offset?: number;
}

export function listTreeSummaries(diary: Diary, query: TreeSummaryQuery): Promise<TreeSummary[]> {
  const visitCount = sql<number>`(select count(*) from visits as counted
    where counted.treeId = ${trees.id} and counted.deletedAt is null)`;
  return diary.database.read
    .select({ tree: trees, lastVisit: visits, cover: photos, visitCount })
    .from(trees)
    .leftJoin(visits, isLastVisit)
    .leftJoin(photos, isCoverPhoto)
    .where(and(isLiveTree, query.where))
    .orderBy(...(query.orderBy ?? []), trees.id)
    .limit(query.limit)
    .offset(query.offset ?? 0);
}

/** Returns `null` if the tree is unknown or deleted. */
export async function getTreeSummary(diary: Diary, treeId: string): Promise<TreeSummary | null> {
  const [summary] = await listTreeSummaries(diary, { where: eq(trees.id, treeId), limit: 1 });
  return summary ?? null;
}
