import { and, count, desc, eq, exists, gt, not, or, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { prepareOnce } from '../../db/prepareOnce.ts';
import { userFollows } from '../../db/schema/social.ts';
import { memberships, trees, visits } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import { isVisibleInStory } from '../permissions/publicConditions.ts';
import { PERSON_COLUMNS, toPerson } from '../users/schemas.ts';
import type { StoryCredit } from './schemas.ts';
import { TREE_ID, VIEWER_ID, type StoryParameters } from './parameters.ts';

const getCreditsQuery = prepareOnce((db) => {
  const counts = db
    .select({ authorId: visits.authorId, visitCount: count().as('visit_count') })
    .from(visits)
    .innerJoin(trees, eq(trees.id, visits.treeId))
    .where(and(eq(visits.treeId, TREE_ID), isVisibleInStory(VIEWER_ID)))
    .groupBy(visits.authorId)
    .as('counts');
  const follow = db
    .select()
    .from(userFollows)
    .where(and(eq(userFollows.followerId, VIEWER_ID), eq(userFollows.targetId, users.id)));
  const isOwner = eq(users.id, trees.ownerId).mapWith(Boolean);

  return db
    .select({
      person: PERSON_COLUMNS,
      isOwner,
      visitCount: sql`coalesce(${counts.visitCount}, 0)`.mapWith(Number),
      isFollowed: exists(follow).mapWith(Boolean),
    })
    .from(memberships)
    .innerJoin(trees, eq(trees.id, memberships.treeId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(counts, eq(counts.authorId, users.id))
    .where(
      and(
        eq(memberships.treeId, TREE_ID),
        not(memberships.isHiddenFromPublic),
        or(isOwner, gt(counts.visitCount, 0)),
      ),
    )
    .orderBy(desc(isOwner), desc(counts.visitCount), users.id)
    .prepare('story_credits');
});

/** Lists the owner, then the authors of the visits that the viewer may see. */
export async function listCredits(
  db: Queryable,
  parameters: StoryParameters,
): Promise<StoryCredit[]> {
  const rows = await getCreditsQuery(db).execute(parameters);
  return rows.map(({ person, ...credit }) => ({ ...toPerson(person), ...credit }));
}
