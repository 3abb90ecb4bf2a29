import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../columns.ts';
import { trees } from './trees.ts';
import { users } from './users.ts';

export const invites = pgTable(
  'invites',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    tokenHash: text('token_hash').notNull().unique(),
    treeId: uuid('tree_id')
      .notNull()
      .references(() => trees.id, { onDelete: 'cascade' }),
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: defineInstant('created_at').notNull(),
    expiresAt: defineInstant('expires_at').notNull(),
    revokedAt: defineInstant('revoked_at'),
  },
  (table) => [index().on(table.treeId), index().on(table.createdBy)],
);
