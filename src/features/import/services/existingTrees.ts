import { sql } from 'drizzle-orm';

import { listTreeSummaries, type TreeSummary } from '@/features/trees/core';
import { isLiveTree, trees } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import type { Coordinates } from '@/shared/types/geo';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

import type { ExistingTree } from '../types';

export function listExistingTrees(diary: Diary): Promise<ExistingTree[]> {
  const { id, name, lat, lng } = trees;
  return diary.database.read.select({ id, name, lat, lng }).from(trees).where(isLiveTree);
}

/** Returns the trees whose name contains `text`, roughly nearest to `origin` first, or by name. */
export function searchExistingTrees(
  diary: Diary,
  { text, origin, limit }: { text: string; origin: Coordinates | null; limit: number },
): Promise<TreeSummary[]> {
  const order =
    origin === null
      ? sql`${trees.sortName}`
      : sql`abs(${trees.lat} - ${origin.lat}) + abs(${trees.lng} - ${origin.lng})`;
  const where = sql`instr(${trees.sortName}, ${normalizeSearchText(text.trim())}) > 0`;
  return listTreeSummaries(diary, { where, orderBy: [order], limit });
}
