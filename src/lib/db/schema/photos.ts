import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

/** A similarity transform into the tree's common frame. Translation is in short-edge units. */
export interface PhotoAlignment {
  scale: number;
  rotationDeg: number;
  translateX: number;
  translateY: number;
  source: 'automatic' | 'manual';
  /** The id of the photo that started the frame. Only transforms with equal ids combine. */
  referenceFrameId: string;
}

export const photos = sqliteTable(
  'photos',
  {
    ...syncColumns,
    visitId: text().notNull(),
    /** With the orientation tag applied. */
    width: integer().notNull(),
    height: integer().notNull(),
    /** SHA-256 of the stored JPEG. */
    contentHash: text().notNull(),
    /** SHA-256 of the file before any conversion. */
    sourceHash: text().notNull(),
    /** The live photo with the lowest index is the visit's cover. */
    sortIndex: integer().notNull(),
    alignment: text({ mode: 'json' }).$type<PhotoAlignment>(),
    remoteKey: text(),

    // The columns below are not synced.
    /** Relative to `Diary.files`; `null` until the file is downloaded. */
    localPath: text(),
    thumbnailPath: text(),
    uploadState: text({ enum: ['pending', 'uploading', 'done', 'failed'] })
      .notNull()
      .default('pending'),
    uploadAttemptCount: integer().notNull().default(0),
    /** The next retry of a `failed` upload; `null` if the file can never be uploaded. */
    nextUploadAt: text(),
    /** Automatic alignment has run on this device, with or without a match. */
    isAlignmentAttempted: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('photos_by_visit').on(table.visitId, table.deletedAt, table.sortIndex),
    index('photos_by_source_hash').on(table.sourceHash),
    index('photos_pending').on(table.visitId).where(isNotNull(table.pendingGroups)),
    index('photos_not_uploaded').on(table.uploadState).where(isNull(table.remoteKey)),
    index('photos_without_original').on(table.createdAt).where(isNull(table.localPath)),
    index('photos_without_thumbnail').on(table.createdAt).where(isNull(table.thumbnailPath)),
  ],
);

export type Photo = typeof photos.$inferSelect;

/** A JPEG and its thumbnail that are on disk, and that no visit needs to refer to yet. */
export interface PhotoFile extends Pick<
  Photo,
  'id' | 'width' | 'height' | 'contentHash' | 'sourceHash'
> {
  localPath: string;
  thumbnailPath: string;
}
