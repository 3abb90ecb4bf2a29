import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import { treeFollows, userFollows } from '../../db/schema/social.ts';
import { trees } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { findStorySummaries, getVisiblePerson } from '../stories/people.ts';
import { getVisibleTree } from '../stories/service.ts';
import { PERSON_COLUMNS, toPerson } from '../users/schemas.ts';
import { followsSchema, type Follows } from './schemas.ts';

/** Applies to trees and to people separately. It bounds the cost of the feed and of the list. */
const MAX_FOLLOW_COUNT = 1000;

type FollowTable = typeof treeFollows | typeof userFollows;

async function insertFollow(
  { db, clock }: Dependencies,
  table: FollowTable,
  followerId: string,
  targetId: string,
): Promise<void> {
  const otherCount = await db.$count(
    table,
    and(eq(table.followerId, followerId), ne(table.targetId, targetId)),
  );
  if (otherCount >= MAX_FOLLOW_COUNT) {
    throw new ApiError(
      'follow_limit_reached',
      `A user follows at most ${MAX_FOLLOW_COUNT} trees and ${MAX_FOLLOW_COUNT} people.`,
    );
  }
  await db
    .insert(table)
    .values({ followerId, targetId, createdAt: clock.now() })
    .onConflictDoNothing();
}

async function deleteFollow(
  { db }: Dependencies,
  table: FollowTable,
  followerId: string,
  targetId: string,
): Promise<void> {
  await db.delete(table).where(and(eq(table.followerId, followerId), eq(table.targetId, targetId)));
}

export async function followStory(
  dependencies: Dependencies,
  userId: string,
  treeId: string,
): Promise<void> {
  await getVisibleTree(dependencies.db, userId, treeId);
  await insertFollow(dependencies, treeFollows, userId, treeId);
}

export function unfollowStory(
  dependencies: Dependencies,
  userId: string,
  treeId: string,
): Promise<void> {
  return deleteFollow(dependencies, treeFollows, userId, treeId);
}

export async function followPerson(
  dependencies: Dependencies,
  userId: string,
  personId: string,
): Promise<void> {
  if (personId === userId) throw new ApiError('invalid_request', 'id: must be another person');
  await getVisiblePerson(dependencies.db, userId, personId);
  await insertFollow(dependencies, userFollows, userId, personId);
}

export function unfollowPerson(
  dependencies: Dependencies,
  userId: string,
  personId: string,
): Promise<void> {
  return deleteFollow(dependencies, userFollows, userId, personId);
}

export async function listFollows({ db }: Dependencies, userId: string): Promise<Follows> {
  const treeIds = db
    .select({ id: treeFollows.targetId })
    .from(treeFollows)
    .where(eq(treeFollows.followerId, userId));
  const stories = await findStorySummaries(
    db,
    userId,
    inArray(trees.id, treeIds),
    MAX_FOLLOW_COUNT,
  );
  const people = await db
    .select(PERSON_COLUMNS)
    .from(userFollows)
    .innerJoin(users, eq(users.id, userFollows.targetId))
    .where(eq(userFollows.followerId, userId))
    .orderBy(desc(userFollows.createdAt));
  return followsSchema.parse({ stories, people: people.map(toPerson) });
}
