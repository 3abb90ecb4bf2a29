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

/** The owner's invites, as last read from the server. */
export const invites = sqliteTable('invites', {
  id: text().primaryKey(),
  treeId: text().notNull(),
  /** `null` unless this device created the invite: the server stores only a hash of the token. */
  url: text(),
  createdAt: text().notNull(),
  expiresAt: text().notNull(),
  revoked: integer({ mode: 'boolean' }).notNull().default(false),
});
