import type { UseQueryResult } from '@tanstack/react-query';

import { useDiaryQuery } from '@/lib/diary/hooks';

import { getTreeSummary, type TreeSummary } from '../services/treeSummaries';

/** `data` is `null` if the tree is unknown or deleted. */
export function useTreeSummary(treeId: string): UseQueryResult<TreeSummary | null> {
  return useDiaryQuery(['treeSummary', treeId], (diary) => getTreeSummary(diary, treeId));
}
