import { desc, sql } from 'drizzle-orm';

import {
  isCoverPhoto,
  isInList,
  isLastVisit,
  type Photo,
  photos,
  type Tree,
  trees,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';

import type { SearchFilter } from '../utils/searchQuery';
import { buildTreeCondition } from './searchConditions';

export interface TreeMatch {
  tree: Pick<Tree, 'id' | 'name' | 'species' | 'placeName' | 'storyNote' | 'memorial'>;
  thumbnailPath: Photo['thumbnailPath'];
}

export interface MatchingTrees {
  trees: TreeMatch[];
  treeCount: number;
}

/** Returns the first `limit` matches. Trees with `firstTerm` in their name come first. */
export async function findMatchingTrees(
  diary: Diary,
  filters: SearchFilter[],
  firstTerm: string,
  limit: number,
): Promise<MatchingTrees> {
  const { read } = diary.database;
  const { id, name, species, placeName, storyNote, memorial, sortName } = trees;
  const order = [desc(sql`instr(${sortName}, ${firstTerm}) > 0`), sortName, id];

  // One scan gives both the count and the page, and only the page needs the joins.
  const idRows = await read
    .select({ id })
    .from(trees)
    .where(buildTreeCondition(filters))
    .orderBy(...order)
    .values();
  const pageIds = idRows.slice(0, limit).map(([treeId]) => treeId as string);

  const page = await read
    .select({
      tree: { id, name, species, placeName, storyNote, memorial },
      thumbnailPath: photos.thumbnailPath,
    })
    .from(trees)
    .leftJoin(visits, isLastVisit)
    .leftJoin(photos, isCoverPhoto)
    .where(isInList(id, pageIds))
    .orderBy(...order);
  return { trees: page, treeCount: idRows.length };
}
