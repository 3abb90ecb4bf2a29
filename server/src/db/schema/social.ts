import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { ReportReason, TargetType } from '../../modules/moderation/schemas.ts';
import { defineInstant } from '../columns.ts';
import { trees } from './trees.ts';
import { users } from './users.ts';

function referToUser(name: string) {
  return uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

function referToTree(name: string) {
  return uuid(name)
    .notNull()
    .references(() => trees.id, { onDelete: 'cascade' });
}

export const likes = pgTable(
  'likes',
  {
    treeId: referToTree('tree_id'),
    userId: referToUser('user_id'),
    createdAt: defineInstant('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.treeId, table.userId] }), index().on(table.userId)],
);

export const treeFollows = pgTable(
  'tree_follows',
  {
    followerId: referToUser('follower_id'),
    targetId: referToTree('target_id'),
    createdAt: defineInstant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.targetId] }),
    index().on(table.targetId),
  ],
);

export const userFollows = pgTable(
  'user_follows',
  {
    followerId: referToUser('follower_id'),
    targetId: referToUser('target_id'),
    createdAt: defineInstant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.targetId] }),
    index().on(table.targetId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: referToUser('blocker_id'),
    blockedId: referToUser('blocked_id'),
    createdAt: defineInstant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

/** Open reports only: a takedown or a dismissal deletes those of its target. */
export const reports = pgTable(
  'reports',
  {
    targetId: uuid('target_id').notNull(),
    targetType: text('target_type').$type<TargetType>().notNull(),
    reporterId: referToUser('reporter_id'),
    reason: text('reason').$type<ReportReason>().notNull(),
    note: text('note').notNull(),
    createdAt: defineInstant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.targetId, table.targetType, table.reporterId] }),
    index().on(table.reporterId),
  ],
);

/** Content that an operator has hidden from the public. Its members keep it. */
export const takedowns = pgTable(
  'takedowns',
  {
    targetId: uuid('target_id').notNull(),
    targetType: text('target_type').$type<TargetType>().notNull(),
    createdAt: defineInstant('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.targetId, table.targetType] })],
);
