import { bigint, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { Entity, WritableEntity } from '../../modules/sync/recordSchemas.ts';
import { users } from './users.ts';

/** The last number in each user's feed. Its row lock makes sequence order equal commit order. */
export const syncSequences = pgTable('sync_sequences', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  sequenceNumber: bigint('sequence_number', { mode: 'number' }).notNull(),
  commitId: uuid('commit_id').notNull(),
});

/**
 * Each user's feed, with one entry for each record. `userId` has no foreign key, whose check would
 * lock the recipient's user row once for every entry.
 */
export const syncChanges = pgTable(
  'sync_changes',
  {
    userId: uuid('user_id').notNull(),
    entity: text('entity').$type<Entity>().notNull(),
    entityId: text('entity_id').notNull(),
    sequenceNumber: bigint('sequence_number', { mode: 'number' }).notNull(),
    /** The sync run that created the record as it stands, and so need not pull it. */
    originRunId: uuid('origin_run_id'),
  },
  (table) => [
    primaryKey({ columns: [table.entityId, table.entity, table.userId] }),
    uniqueIndex().on(table.userId, table.sequenceNumber),
  ],
);

/** One random id for each write transaction. An unknown id reveals a restore from a backup. */
export const syncCommits = pgTable('sync_commits', {
  id: uuid('id').primaryKey(),
});

/** Tombstones that keep a long-offline device from recreating a purged record. */
export const purgedIds = pgTable(
  'purged_ids',
  {
    id: uuid('id').notNull(),
    entity: text('entity').$type<WritableEntity>().notNull(),
    /** Set when the record was purged with its whole tree: other members merely lost access. */
    treeOwnerId: uuid('tree_owner_id'),
  },
  (table) => [primaryKey({ columns: [table.id, table.entity] })],
);
