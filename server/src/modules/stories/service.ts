import { and, count, desc, eq, exists, gt, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Queryable } from '../../db/client.ts';
import { likes, treeFollows, userFollows } from '../../db/schema/social.ts';
import { memberships, trees, visits, type TreeRow } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { idSchema } from '../../http/fieldSchemas.ts';
import { isVisibleInStory, isVisibleTree } from '../permissions/publicConditions.ts';
import { PERSON_COLUMNS, toPerson } from '../users/schemas.ts';
import { getPublicLocation } from './location.ts';
import { isAfterCursor } from './paging.ts';
import {
  storySchema,
  storyVisitPageSchema,
  type Story,
  type StoryCredit,
  type StoryVisitPage,
} from './schemas.ts';
import { findOldestVisit, findVisitPage } from './visits.ts';

/** Matches nothing for an anonymous viewer. */
export function matchViewer(column: PgColumn, viewerId: string | null): SQL {
  return viewerId === null ? sql`false` : eq(column, viewerId);
}

/** Matches nothing when the `id` of a link is no UUID. */
function matchLinkId(column: PgColumn, id: string): SQL {
  return idSchema.safeParse(id).success ? eq(column, id) : sql`false`;
}

export function formatStoryUrl(publicUrl: string, treeId: string): string {
  return `${publicUrl}/s/${treeId}`;
}

/** Throws one `not_found` for an unknown, private, deleted, blocked or taken-down story. */
export async function getVisibleTree(
  db: Queryable,
  viewerId: string | null,
  treeId: string,
): Promise<TreeRow> {
  const [tree] = await db
    .select()
    .from(trees)
    .where(and(matchLinkId(trees.id, treeId), isVisibleTree(viewerId)));
  if (!tree) throw new ApiError('not_found', 'No such story.');
  return tree;
}

async function listCredits(
  db: Queryable,
  viewerId: string | null,
  tree: TreeRow,
): Promise<StoryCredit[]> {
  const counts = db
    .select({ authorId: visits.authorId, visitCount: count().as('visit_count') })
    .from(visits)
    .innerJoin(trees, eq(trees.id, visits.treeId))
    .where(and(eq(visits.treeId, tree.id), isVisibleInStory(viewerId)))
    .groupBy(visits.authorId)
    .as('counts');
  const follow = db
    .select()
    .from(userFollows)
    .where(and(matchViewer(userFollows.followerId, viewerId), eq(userFollows.targetId, users.id)));
  const isOwner = eq(users.id, tree.ownerId);

  const rows = await db
    .select({
      person: PERSON_COLUMNS,
      visitCount: sql`coalesce(${counts.visitCount}, 0)`.mapWith(Number),
      isFollowed: exists(follow).mapWith(Boolean),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(counts, eq(counts.authorId, users.id))
    .where(
      and(
        eq(memberships.treeId, tree.id),
        not(memberships.isHiddenFromPublic),
        or(isOwner, gt(counts.visitCount, 0)),
      ),
    )
    .orderBy(desc(isOwner), desc(counts.visitCount), users.id);

  return rows.map(({ person, ...credit }) => ({
    ...toPerson(person),
    ...credit,
    isOwner: person.id === tree.ownerId,
  }));
}

/** Returns a public story with its newest visits. `viewerId` is null for an anonymous viewer. */
export async function getStory(
  { db, config }: Dependencies,
  viewerId: string | null,
  treeId: string,
): Promise<Story> {
  const tree = await getVisibleTree(db, viewerId, treeId);
  const isLike = eq(likes.treeId, tree.id);
  const isViewerFollow = and(
    eq(treeFollows.targetId, tree.id),
    matchViewer(treeFollows.followerId, viewerId),
  );

  const [page, oldestVisit, credits, [reactions]] = await Promise.all([
    findVisitPage(db, viewerId, eq(visits.treeId, tree.id)),
    findOldestVisit(db, viewerId, tree.id),
    listCredits(db, viewerId, tree),
    db
      .select({
        likeCount: count(),
        isLiked: sql<boolean>`coalesce(bool_or(${matchViewer(likes.userId, viewerId)}), false)`,
        isFollowed: exists(db.select().from(treeFollows).where(isViewerFollow)),
      })
      .from(likes)
      .where(isLike),
  ]);

  return storySchema.parse({
    id: tree.id,
    url: formatStoryUrl(config.PUBLIC_URL, tree.id),
    name: tree.name,
    species: tree.species,
    storyNote: tree.storyNote,
    memorial: tree.memorial,
    location: getPublicLocation(tree),
    credits,
    visitCount: credits.reduce((total, credit) => total + credit.visitCount, 0),
    oldestVisit,
    ...reactions,
    ...page,
  });
}

export async function listStoryVisits(
  { db }: Dependencies,
  viewerId: string | null,
  treeId: string,
  cursor: string | undefined,
): Promise<StoryVisitPage> {
  const tree = await getVisibleTree(db, viewerId, treeId);
  const condition = and(
    eq(visits.treeId, tree.id),
    isAfterCursor(cursor, visits.takenAt, visits.id),
  );
  return storyVisitPageSchema.parse(await findVisitPage(db, viewerId, condition));
}
