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
