import { sql, type SQL } from 'drizzle-orm';

import { visits } from '../../db/schema/trees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';
import { isVisibleInStory, isVisibleTree } from '../permissions/publicConditions.ts';
import { FETCH_SIZE, isAfterCursor } from '../stories/paging.ts';
import { feedPageSchema, type FeedPage } from '../stories/schemas.ts';
import { findVisitPage } from '../stories/visits.ts';

/**
 * Selects the ids of a feed page. A page of n visits lies within the n trees whose newest visits
 * are the newest, so the cost grows with the number of follows and not with the number of visits.
 */
function selectFeedVisitIds(userId: string, isInRange: SQL): SQL {
  const followedTreeIds = sql`SELECT target_id FROM tree_follows WHERE follower_id = ${userId}`;
  const followedUserIds = sql`SELECT target_id FROM user_follows WHERE follower_id = ${userId}`;
  const treeVisits = sql`
    SELECT visits.id, visits.taken_at FROM visits
    WHERE visits.tree_id = trees.id AND ${isInRange} AND ${isVisibleInStory(userId)}
      AND (trees.id IN (${followedTreeIds}) OR visits.author_id IN (${followedUserIds}))
    ORDER BY visits.taken_at DESC, visits.id DESC
  `;
  const newestTrees = sql`
    SELECT trees.id FROM trees, LATERAL (${treeVisits} LIMIT 1) AS newest
    WHERE ${isVisibleTree(userId)} AND trees.id IN (
      ${followedTreeIds} UNION SELECT tree_id FROM memberships WHERE user_id IN (${followedUserIds})
    )
    ORDER BY newest.taken_at DESC, newest.id DESC LIMIT ${FETCH_SIZE}
  `;
  return sql`
    SELECT candidate.id FROM (${newestTrees}) AS trees, LATERAL (${treeVisits} LIMIT ${FETCH_SIZE}) AS candidate
    ORDER BY candidate.taken_at DESC, candidate.id DESC LIMIT ${FETCH_SIZE}
  `;
}

/** Orders by the time of the visit, so that an import of old photos does not flood the feed. */
export async function getFeedPage(
  { db, clock }: Dependencies,
  userId: string,
  cursor: string | undefined,
): Promise<FeedPage> {
  // A visit dated in the future would otherwise stay at the top.
  const maxTakenAt = addMilliseconds(clock.now(), DAY_MS).toISOString();
  const isInRange = sql`${visits.takenAt} <= ${maxTakenAt} AND ${isAfterCursor(cursor, visits.takenAt, visits.id)}`;
  const isOnPage = sql`${visits.id} = ANY(ARRAY(${selectFeedVisitIds(userId, isInRange)}))`;
  return feedPageSchema.parse(await findVisitPage(db, userId, isOnPage));
}
