import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refetchAfterCommits } from './refetchAfterCommits';

const QUERY_DURATION_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The query returns the number of commits at the moment when it starts. */
function observeSlowQuery() {
  const queryClient = new QueryClient();
  let commitCount = 0;
  let notifyCommit;
  const subscribe = (listener) => {
    notifyCommit = listener;
    return () => {};
  };
  refetchAfterCommits({ subscribe }, queryClient, ['diary']);
  const observer = new QueryObserver(queryClient, {
    queryKey: ['diary', 'commitCount'],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, QUERY_DURATION_MS, commitCount)),
  });
  observer.subscribe(() => {});

  return {
    getData: () => observer.getCurrentResult().data,
    commit() {
      commitCount += 1;
      notifyCommit();
    },
  };
}

it('refetches a query whose first fetch was in flight during the commit', async () => {
  const { commit, getData } = observeSlowQuery();

  commit();
  await jest.advanceTimersByTimeAsync(2 * QUERY_DURATION_MS);

  expect(getData()).toBe(1);
});

it('updates a slow query while commits keep arriving', async () => {
  const { commit, getData } = observeSlowQuery();

  for (let index = 0; index < 30; index += 1) {
    commit();
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(getData()).toBeGreaterThanOrEqual(20);
});
