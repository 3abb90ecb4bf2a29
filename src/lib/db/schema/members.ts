import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  displayName: text().notNull(),
  avatarUrl: text(),
  createdAt: text().notNull(),
});

export const memberships = sqliteTable(
  'memberships',
  {
    treeId: text().notNull(),
    userId: text().notNull(),
    role: text({ enum: ['owner', 'keeper'] }).notNull(),
    joinedAt: text().notNull(),
    isHiddenFromPublic: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.treeId, table.userId] })],
);

/** The invites that this device created. The server stores only a hash of each token. */
export const invites = sqliteTable('invites', {
  token: text().primaryKey(),
  treeId: text().notNull(),
  createdBy: text().notNull(),
  expiresAt: text().notNull(),
  revoked: integer({ mode: 'boolean' }).notNull().default(false),
});
