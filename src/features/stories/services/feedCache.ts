import { eq } from 'drizzle-orm';

import { cachedFeed } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import type { FeedItem } from '../types';

export async function readCachedFeed({ database }: Diary): Promise<FeedItem[]> {
  const rows = await database.read
    .select({ item: cachedFeed.item })
    .from(cachedFeed)
    .orderBy(cachedFeed.sortIndex);
  return rows.map(({ item }) => item);
}

/** Replaces the whole cache, so it never holds a visit that the server has stopped listing. */
export function saveCachedFeed({ database }: Diary, items: FeedItem[]): Promise<void> {
  const rows = items.map((item, sortIndex) => ({
    sortIndex,
    treeId: item.story.id,
    authorId: item.author.id,
    item,
  }));
  return database.write(async (tx) => {
    await tx.delete(cachedFeed);
    if (rows.length > 0) {
      await tx.insert(cachedFeed).values(rows);
    }
  });
}

export async function deleteCachedStory({ database }: Diary, treeId: string): Promise<void> {
  await database.write((tx) => tx.delete(cachedFeed).where(eq(cachedFeed.treeId, treeId)));
}

export async function deleteCachedAuthor({ database }: Diary, authorId: string): Promise<void> {
  await database.write((tx) => tx.delete(cachedFeed).where(eq(cachedFeed.authorId, authorId)));
}
