import { useSession } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';

import { refreshDiary } from '../services/syncDiary';

/** Returns the pull-to-refresh action, or `undefined` for a guest, who has nothing to fetch. */
export function useSyncRefresh(): (() => Promise<void>) | undefined {
  const diary = useDiary();
  const { account } = useSession();
  return account === null ? undefined : () => refreshDiary(diary);
}
