import { and, desc, eq, exists, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { userFollows } from '../../db/schema/social.ts';
import { trees } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import {
  isStoryCrediting,
  isVisibleInStory,
  isVisibleTree,
} from '../permissions/publicConditions.ts';
import { formatPhotoUrl } from '../photos/keys.ts';
import { PERSON_COLUMNS, toPerson, type Person } from '../users/schemas.ts';
import { FETCH_SIZE, isAfterCursor, toPage } from './paging.ts';
import { personPageSchema, type PersonPage, type StorySummary } from './schemas.ts';
import { selectCoverPhotoId, STORY_IDENTITY_COLUMNS } from './visits.ts';

/** Lists the stories that match `condition` and that the viewer may see, newest tree first. */
export async function findStorySummaries(
  db: Queryable,
  viewerId: string | null,
  condition: SQL | undefined,
  limit: number,
): Promise<(StorySummary & { createdAt: Date })[]> {
  const rows = await db
    .select({
      ...STORY_IDENTITY_COLUMNS,
      createdAt: trees.createdAt,
      coverPhotoId: selectCoverPhotoId(isVisibleInStory(viewerId)),
    })
    .from(trees)
    .where(and(condition, isVisibleTree(viewerId)))
    .orderBy(desc(trees.createdAt), desc(trees.id))
    .limit(limit);
  return rows.map(({ coverPhotoId, ...story }) => ({
    ...story,
    thumbnailUrl: coverPhotoId === null ? null : formatPhotoUrl(coverPhotoId, 'thumbnail'),
  }));
}

/** A person is visible only through a story that credits them. Otherwise this throws `not_found`. */
export async function getVisiblePerson(
  db: Queryable,
  viewerId: string | null,
  personId: string,
): Promise<Person> {
  const stories = db
    .select({ id: trees.id })
    .from(trees)
    .where(isStoryCrediting(viewerId, personId));
  const [person] = await db
    .select(PERSON_COLUMNS)
    .from(users)
    .where(and(eq(users.id, personId), exists(stories)));
  if (!person) throw new ApiError('not_found', 'No such person.');
  return toPerson(person);
}

export async function getPersonPage(
  { db }: Dependencies,
  viewerId: string | null,
  personId: string,
  cursor: string | undefined,
): Promise<PersonPage> {
  const person = await getVisiblePerson(db, viewerId, personId);
  const condition = and(
    isStoryCrediting(viewerId, personId),
    isAfterCursor(cursor, trees.createdAt, trees.id),
  );
  const stories = await findStorySummaries(db, viewerId, condition, FETCH_SIZE);
  const followCount =
    viewerId === null
      ? 0
      : await db.$count(
          userFollows,
          and(eq(userFollows.followerId, viewerId), eq(userFollows.targetId, personId)),
        );

  const { rows, nextCursor } = toPage(stories, ({ createdAt }) => createdAt);
  return personPageSchema.parse({ person, isFollowed: followCount > 0, stories: rows, nextCursor });
}
