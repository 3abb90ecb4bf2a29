import { bigint, integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';

/** The table that rate-limiter-flexible expects; it inserts by column position. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});

/** Objects whose rows are gone. Queued in the deleting transaction, so an outage loses none. */
export const pendingObjectDeletions = pgTable('pending_object_deletions', {
  key: text('key').primaryKey(),
});
