import { and, eq } from 'drizzle-orm';

import { likes } from '../../db/schema/social.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getVisibleTree } from '../stories/service.ts';

export async function likeStory(
  { db, clock }: Dependencies,
  userId: string,
  treeId: string,
): Promise<void> {
  await getVisibleTree(db, userId, treeId);
  await db.insert(likes).values({ treeId, userId, createdAt: clock.now() }).onConflictDoNothing();
}

/** Succeeds for any id, so it also works once the story is private. */
export async function unlikeStory(
  { db }: Dependencies,
  userId: string,
  treeId: string,
): Promise<void> {
  await db.delete(likes).where(and(eq(likes.treeId, treeId), eq(likes.userId, userId)));
}
