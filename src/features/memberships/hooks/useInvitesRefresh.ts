import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { refreshDiary } from '@/features/sync';
import { useDiary } from '@/lib/diary/hooks';

import { refreshInvites } from '../services/invites';

/** Fetches the tree's members and invites whenever `isEnabled` turns true. */
export function useInvitesRefresh(treeId: string, isEnabled: boolean): UseQueryResult<null> {
  const diary = useDiary();
  return useQuery({
    // Not a diary query: it writes, so each run would start the next.
    queryKey: ['invitesRefresh', diary.userId, treeId],
    async queryFn() {
      await refreshDiary(diary);
      await refreshInvites(diary, treeId);
      return null;
    },
    enabled: isEnabled,
  });
}
