import type { FeedItem } from '../types';

type DatedItem = Pick<FeedItem, 'id' | 'takenAtLocal'>;

/**
 * Tells whether the server stopped listing one of `previousItems`. Both lists are newest first.
 * While `hasMore` is true, an item older than all of `items` may be on a later page.
 */
export function hasWithdrawnItems(
  previousItems: DatedItem[],
  items: DatedItem[],
  hasMore: boolean,
): boolean {
  const ids = new Set(items.map(({ id }) => id));
  const oldestTime = items.at(-1)?.takenAtLocal ?? '';
  return previousItems.some(
    ({ id, takenAtLocal }) => !ids.has(id) && (!hasMore || takenAtLocal > oldestTime),
  );
}
