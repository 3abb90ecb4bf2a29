import { isNotNull } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

export const visits = sqliteTable(
  'visits',
  {
    ...syncColumns,
    /** Not a foreign key: a pull can deliver a visit before its tree. */
    treeId: text().notNull(),
    authorId: text().notNull(),
    /** The instant, for ordering and the due rule. */
    takenAt: text().notNull(),
    /** The photographer's wall-clock time, `YYYY-MM-DDTHH:mm:ss`, for every display. */
    takenAtLocal: text().notNull(),
    utcOffsetMinutes: integer(),
    isDateEstimated: integer({ mode: 'boolean' }).notNull(),
    lat: real(),
    lng: real(),
    headingDeg: real(),
    pitchDeg: real(),
    note: text().notNull(),
    deletedBy: text(),
    searchText: text().notNull(),
  },
  (table) => [
    index('visits_by_tree').on(table.treeId, table.deletedAt, table.takenAt, table.id),
    // With `searchText`, a search reads only this index.
    index('visits_by_local_time').on(
      table.takenAtLocal,
      table.deletedAt,
      table.treeId,
      table.searchText,
    ),
    index('visits_pending').on(table.treeId).where(isNotNull(table.pendingGroups)),
  ],
);

export type Visit = typeof visits.$inferSelect;

/** When, where and in which direction a photo was taken. */
export type Capture = Pick<
  Visit,
  | 'takenAt'
  | 'takenAtLocal'
  | 'utcOffsetMinutes'
  | 'isDateEstimated'
  | 'lat'
  | 'lng'
  | 'headingDeg'
  | 'pitchDeg'
>;
