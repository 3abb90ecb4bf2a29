import type { UseQueryResult } from '@tanstack/react-query';

import { useDiaryQuery } from '@/lib/diary/hooks';

import { type ExportSummary, getExportSummary } from '../services/exportedRecords';

export function useExportSummary(treeId?: string): UseQueryResult<ExportSummary> {
  return useDiaryQuery(['exportSummary', treeId], (diary) => getExportSummary(diary, treeId));
}
