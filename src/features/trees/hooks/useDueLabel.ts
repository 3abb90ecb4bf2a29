import { useNow } from '@/lib/platform/useNow';
import { treeStrings } from '@/shared/constants/strings/trees';

import type { TreeSummary } from '../services/treeSummaries';
import { getDueAt, getDueStatus } from '../utils/dueRule';

/** Returns `null` before the day on which the tree falls due. */
export function useDueLabel({ tree, lastVisit }: TreeSummary): string | null {
  const status = getDueStatus(getDueAt(tree.reminderDays, lastVisit?.takenAt ?? null), useNow());
  return status === 'notDue' ? null : treeStrings.due[status];
}
