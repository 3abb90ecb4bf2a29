import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** This device's own reminder state. It is not synced. */
export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    treeId: text().notNull(),
    kind: text({ enum: ['interval', 'remembrance'] }).notNull(),
    nextFireAt: text(),
    enabled: integer({ mode: 'boolean' }).notNull().default(true),
  },
  (table) => [uniqueIndex('reminders_by_tree').on(table.treeId, table.kind)],
);
