import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { Database } from '@/lib/db';
import type { Unsubscribe } from '@/lib/platform';
import { throttleCalls } from '@/shared/utils/throttleCalls';

/** An import or a sync commits many times a second. */
const REFETCH_INTERVAL_MS = 200;

/**
 * Refetches the queries under `queryKey` after each commit. A round finishes before the next one
 * starts, so that a slow query still gets results while commits keep arriving.
 */
export function refetchAfterCommits(
  database: Pick<Database, 'subscribe'>,
  queryClient: QueryClient,
  queryKey: QueryKey,
): Unsubscribe {
  const mutex = new Mutex();
  let isRoundQueued = false;

  async function runRound(): Promise<void> {
    isRoundQueued = false;
    // This only waits for the fetches in flight, which may have read before the commit.
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    await queryClient.invalidateQueries({ queryKey });
  }

  const queueRound = throttleCalls(() => {
    if (!isRoundQueued) {
      isRoundQueued = true;
      void mutex.runExclusive(runRound);
    }
  }, REFETCH_INTERVAL_MS);
  const unsubscribe = database.subscribe(queueRound.call);

  return () => {
    unsubscribe();
    queueRound.cancel();
  };
}
