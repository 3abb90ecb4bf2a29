import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../columns.ts';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  /** Null until the user has chosen a name. */
  displayName: text('display_name'),
  /** Random and new for each upload, so that an avatar's URL cannot be derived from the user id. */
  avatarId: uuid('avatar_id').unique(),
  createdAt: defineInstant('created_at').notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: defineInstant('expires_at').notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: defineInstant('expires_at').notNull(),
});

export type UserRow = typeof users.$inferSelect;
