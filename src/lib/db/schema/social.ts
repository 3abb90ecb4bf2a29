import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api';

export const likes = sqliteTable(
  'likes',
  { userId: text().notNull(), treeId: text().notNull(), createdAt: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.treeId] })],
);

export const follows = sqliteTable(
  'follows',
  {
    followerId: text().notNull(),
    targetType: text({ enum: ['tree', 'user'] }).notNull(),
    targetId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.followerId, table.targetType, table.targetId] })],
);

/** The first page of the Following feed, for reading offline. */
export const cachedFeed = sqliteTable('cached_feed', {
  sortIndex: integer().primaryKey(),
  treeId: text().notNull(),
  authorId: text().notNull(),
  item: text({ mode: 'json' }).$type<ApiSchemas['FeedItem']>().notNull(),
});
