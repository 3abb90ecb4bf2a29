import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of every synced table. Instants are ISO 8601 strings in UTC, which sort as text. */
export const syncColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  deletedAt: text(),
  /** The `updatedAt` of each field group. */
  groupTimestamps: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
  /** The field groups that the server has not acknowledged, or `null` if there are none. */
  pendingGroups: text({ mode: 'json' }).$type<string[]>(),
  isOnServer: integer({ mode: 'boolean' }).notNull(),
};
