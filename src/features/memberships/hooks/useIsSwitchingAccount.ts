import { getSessionUserId, useSession } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';

/** Just after a sign-in, screens still have the previous diary, which cannot sync. */
export function useIsSwitchingAccount(): boolean {
  const sessionUserId = getSessionUserId(useSession());
  return useDiary().userId !== sessionUserId;
}
