import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Alignment, Memorial } from '../../modules/sync/groupSchemas.ts';
import { defineInstant } from '../columns.ts';
import { users } from './users.ts';

// These tables are synced: write them only inside `runSyncWrite`. Blank lines separate the field
// groups, each of which ends with its own timestamp.

export const trees = pgTable(
  'trees',
  {
    id: uuid('id').primaryKey(),
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => users.id),
    createdAt: defineInstant('created_at').notNull(),

    name: text('name').notNull(),
    species: text('species'),
    taxonId: integer('taxon_id'),
    storyNote: text('story_note').notNull(),
    detailsUpdatedAt: defineInstant('details_updated_at').notNull(),

    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    placeName: text('place_name'),
    locationUpdatedAt: defineInstant('location_updated_at').notNull(),

    privacy: text('privacy', { enum: ['private', 'public'] }).notNull(),
    exactLocation: boolean('exact_location').notNull(),
    privacyUpdatedAt: defineInstant('privacy_updated_at').notNull(),

    reminderDays: integer('reminder_days'),
    reminderUpdatedAt: defineInstant('reminder_updated_at').notNull(),

    memorial: jsonb('memorial').$type<Memorial>(),
    memorialUpdatedAt: defineInstant('memorial_updated_at').notNull(),

    deletedAt: defineInstant('deleted_at'),
    deletionReceivedAt: defineInstant('deletion_received_at'),
    deletionUpdatedAt: defineInstant('deletion_updated_at').notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index()
      .on(table.deletionReceivedAt)
      .where(sql`deletion_received_at IS NOT NULL`),
  ],
);

export const visits = pgTable(
  'visits',
  {
    id: uuid('id').primaryKey(),
    authorId: uuid('author_id')
      .notNull()
      .references(() => users.id),
    createdAt: defineInstant('created_at').notNull(),

    treeId: uuid('tree_id')
      .notNull()
      .references(() => trees.id),
    parentUpdatedAt: defineInstant('parent_updated_at').notNull(),

    takenAt: defineInstant('taken_at').notNull(),
    takenAtLocal: text('taken_at_local').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes'),
    isDateEstimated: boolean('is_date_estimated').notNull(),
    lat: doublePrecision('lat'),
    lng: doublePrecision('lng'),
    headingDeg: doublePrecision('heading_deg'),
    pitchDeg: doublePrecision('pitch_deg'),
    captureUpdatedAt: defineInstant('capture_updated_at').notNull(),

    note: text('note').notNull(),
    noteUpdatedAt: defineInstant('note_updated_at').notNull(),

    deletedAt: defineInstant('deleted_at'),
    deletedBy: uuid('deleted_by'),
    deletionReceivedAt: defineInstant('deletion_received_at'),
    deletionUpdatedAt: defineInstant('deletion_updated_at').notNull(),
  },
  (table) => [
    index().on(table.treeId, table.takenAt, table.id),
    index().on(table.authorId),
    index()
      .on(table.deletionReceivedAt)
      .where(sql`deletion_received_at IS NOT NULL`),
  ],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid('id').primaryKey(),
    visitId: uuid('visit_id')
      .notNull()
      .references(() => visits.id),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    contentHash: text('content_hash').notNull(),
    sourceHash: text('source_hash').notNull(),
    sortIndex: integer('sort_index').notNull(),
    /** Null until the file has been uploaded. */
    remoteKey: text('remote_key'),
    createdAt: defineInstant('created_at').notNull(),

    alignment: jsonb('alignment').$type<Alignment>(),
    alignmentUpdatedAt: defineInstant('alignment_updated_at').notNull(),

    deletedAt: defineInstant('deleted_at'),
    deletionReceivedAt: defineInstant('deletion_received_at'),
    deletionUpdatedAt: defineInstant('deletion_updated_at').notNull(),
  },
  (table) => [
    index().on(table.visitId),
    index()
      .on(table.deletionReceivedAt)
      .where(sql`deletion_received_at IS NOT NULL`),
  ],
);

/**
 * Every author of a visit has a row here, the owner included; `trees.ownerId` decides the role.
 * The row outlives the membership, so that a former keeper's public opt-out still applies.
 */
export const memberships = pgTable(
  'memberships',
  {
    treeId: uuid('tree_id')
      .notNull()
      .references(() => trees.id, { onDelete: 'cascade' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    isHiddenFromPublic: boolean('is_hidden_from_public').notNull(),
    joinedAt: defineInstant('joined_at').notNull(),
    endedAt: defineInstant('ended_at'),
  },
  (table) => [primaryKey({ columns: [table.treeId, table.userId] }), index().on(table.userId)],
);

export type TreeRow = typeof trees.$inferSelect;
export type VisitRow = typeof visits.$inferSelect;
export type PhotoRow = typeof photos.$inferSelect;
