import { isNotNull } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

export interface Memorial {
  personName: string;
  /** `YYYY-MM-DD`, or `YYYY` if only the year is known. */
  bornDate: string | null;
  diedDate: string | null;
  dedication: string;
  /** `MM-DD`. */
  remembranceDay: string | null;
}

export const trees = sqliteTable(
  'trees',
  {
    ...syncColumns,
    ownerId: text().notNull(),
    name: text().notNull(),
    species: text(),
    taxonId: integer(),
    storyNote: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    placeName: text(),
    privacy: text({ enum: ['private', 'public'] }).notNull(),
    exactLocation: integer({ mode: 'boolean' }).notNull(),
    reminderDays: integer(),
    memorial: text({ mode: 'json' }).$type<Memorial>(),
    /** The user lost access, and the row remains only for the user's own visits. Not synced. */
    isDetached: integer({ mode: 'boolean' }).notNull().default(false),
    sortName: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('trees_pending').on(table.id).where(isNotNull(table.pendingGroups))],
);

export type Tree = typeof trees.$inferSelect;
