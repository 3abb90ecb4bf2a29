import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text(),
  lastCommitId: text(),
  lastPulledAt: text(),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull().default(0),
});

/** Records that the server withdrew or refused. They are applied when a pull is complete. */
export const pendingRemovals = sqliteTable('pending_removals', {
  id: text().primaryKey(),
  entity: text({ enum: ['tree', 'visit', 'photo'] }).notNull(),
  isPurged: integer({ mode: 'boolean' }).notNull(),
});

/** Text that the user wrote and the server refused. It stays until the user dismisses it. */
export const rejectedEdits = sqliteTable('rejected_edits', {
  id: integer().primaryKey(),
  treeName: text().notNull(),
  text: text().notNull(),
});

const REQUEST_METHODS = ['post', 'put', 'patch', 'delete'] as const;

/** Idempotent requests, such as a like, that are sent before the next push. */
export const queuedRequests = sqliteTable('queued_requests', {
  id: integer().primaryKey({ autoIncrement: true }),
  method: text({ enum: REQUEST_METHODS }).notNull(),
  /** A later request to the same URL replaces the earlier one. */
  url: text().notNull().unique(),
  body: text({ mode: 'json' }),
});

/** The requests behind removals and opt-outs, for a server that was restored from a backup. */
export const restrictions = sqliteTable('restrictions', {
  method: text({ enum: REQUEST_METHODS }).notNull(),
  url: text().primaryKey(),
  body: text({ mode: 'json' }),
});
