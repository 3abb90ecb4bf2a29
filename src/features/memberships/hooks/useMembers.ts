import type { UseQueryResult } from '@tanstack/react-query';

import { useDiaryQuery } from '@/lib/diary/hooks';

import { listMembers, type Member } from '../services/members';

export function useMembers(treeId: string): UseQueryResult<Member[]> {
  return useDiaryQuery(['members', treeId], (diary) => listMembers(diary, treeId));
}
