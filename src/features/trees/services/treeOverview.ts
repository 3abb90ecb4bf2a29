import { listVisitDays } from '@/features/visits/core';
import type { Diary } from '@/lib/diary';

import { getTreeSummary, type TreeSummary } from './treeSummaries';

export interface TreeOverviewData {
  summary: TreeSummary;
  visitDays: string[];
}

/** Reads what the Tree Page shows above its timeline. Returns `null` like `getTreeSummary`. */
export async function getTreeOverview(
  diary: Diary,
  treeId: string,
): Promise<TreeOverviewData | null> {
  const summary = await getTreeSummary(diary, treeId);
  return summary && { summary, visitDays: await listVisitDays(diary, treeId) };
}
