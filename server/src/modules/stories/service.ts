import { and, count, eq, exists, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { prepareOnce } from '../../db/prepareOnce.ts';
import { likes, treeFollows } from '../../db/schema/social.ts';
import { trees, visits, type TreeRow } from '../../db/schema/trees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { idSchema } from '../../http/fieldSchemas.ts';
import { isVisibleTree } from '../permissions/publicConditions.ts';
import { listCredits } from './credits.ts';
import { getPublicLocation } from './location.ts';
import { isAfterCursor } from './paging.ts';
import { TREE_ID, VIEWER_ID } from './parameters.ts';
import { storySchema, storyVisitPageSchema, type Story, type StoryVisitPage } from './schemas.ts';
import { findFirstVisitPage, findVisitPage } from './visits.ts';

const getVisibleTreeQuery = prepareOnce((db) =>
  db
    .select()
    .from(trees)
    .where(and(eq(trees.id, TREE_ID), isVisibleTree(VIEWER_ID)))
    .prepare('story_tree'),
);

const getReactionsQuery = prepareOnce((db) => {
  const isViewerFollow = and(
    eq(treeFollows.targetId, TREE_ID),
    eq(treeFollows.followerId, VIEWER_ID),
  );
  return db
    .select({
      likeCount: count(),
      isLiked: sql<boolean>`coalesce(bool_or(${eq(likes.userId, VIEWER_ID)}), false)`,
      isFollowed: exists(db.select().from(treeFollows).where(isViewerFollow)),
    })
    .from(likes)
    .where(eq(likes.treeId, TREE_ID))
    .prepare('story_reactions');
});

export function formatStoryUrl(publicUrl: string, treeId: string): string {
  return `${publicUrl}/s/${treeId}`;
}

/** Throws one `not_found` for a malformed id, and an unknown, private, deleted, blocked or taken-down story. */
export async function getVisibleTree(
  db: Queryable,
  viewerId: string | null,
  treeId: string,
): Promise<TreeRow> {
  const isUuid = idSchema.safeParse(treeId).success;
  const [tree] = isUuid ? await getVisibleTreeQuery(db).execute({ treeId, viewerId }) : [];
  if (!tree) throw new ApiError('not_found', 'No such story.');
  return tree;
}

/** Returns a public story with its newest visits. `viewerId` is null for an anonymous viewer. */
export async function getStory(
  { db, config }: Dependencies,
  viewerId: string | null,
  treeId: string,
): Promise<Story> {
  const tree = await getVisibleTree(db, viewerId, treeId);
  const parameters = { treeId: tree.id, viewerId };
  const [page, credits, [reactions]] = await Promise.all([
    findFirstVisitPage(db, parameters),
    listCredits(db, parameters),
    getReactionsQuery(db).execute(parameters),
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
