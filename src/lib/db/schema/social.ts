import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
