import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PhotoFile } from './photos';
import type { Capture } from './visits';

export interface CapturedPhoto {
  file: PhotoFile;
  capture: Capture;
}

/** Photos and text that the user has not saved yet. A draft survives a crash. */
export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  /** `null` for the first photos of a new tree. */
  treeId: text(),
  photos: text({ mode: 'json' }).$type<CapturedPhoto[]>().notNull(),
  note: text().notNull().default(''),
  /** The Add Tree form as typed so far. */
  formValues: text({ mode: 'json' }).$type<Record<string, unknown>>(),
});

export type Draft = typeof drafts.$inferSelect;
