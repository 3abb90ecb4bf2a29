import { z } from '@hono/zod-openapi';

import {
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  shortTextSchema,
} from '../../http/fieldSchemas.ts';

const MAX_NOTE_LENGTH = 2000;
const MAX_DEDICATION_LENGTH = 500;
const MAX_UTC_OFFSET_MINUTES = 24 * 60;
const LEAP_YEAR = 2000;

const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const dateSchema = z.iso.date();

const yearOrDateSchema = z
  .string()
  .refine(
    (text) => /^\d{4}$/.test(text) || dateSchema.safeParse(text).success,
    'must be YYYY or YYYY-MM-DD',
  )
  .openapi({ description: 'YYYY or YYYY-MM-DD' });

const monthDaySchema = z
  .string()
  .refine((text) => dateSchema.safeParse(`${LEAP_YEAR}-${text}`).success, 'must be MM-DD')
  .openapi({ description: 'MM-DD' });

const localDateTimeSchema = z
  .string()
  .refine((text) => instantSchema.safeParse(`${text}.000Z`).success, 'must be YYYY-MM-DDTHH:mm:ss')
  .openapi({ description: "The photographer's wall-clock time, YYYY-MM-DDTHH:mm:ss" });

export const memorialSchema = z
  .object({
    personName: nameSchema,
    bornDate: yearOrDateSchema.nullable(),
    diedDate: yearOrDateSchema.nullable(),
    dedication: createTextSchema(MAX_DEDICATION_LENGTH),
    remembranceDay: monthDaySchema.nullable(),
  })
  .openapi('Memorial');

export const alignmentSchema = z
  .object({
    scale: z.number().positive(),
    rotationDeg: z.number(),
    translateX: z.number(),
    translateY: z.number(),
    source: z.enum(['automatic', 'manual']),
    referenceFrameId: idSchema,
  })
  .openapi('Alignment');

const groupSchema = z.object({ updatedAt: instantSchema });

const deletionGroupSchema = groupSchema
  .extend({ deletedAt: instantSchema.nullable() })
  .openapi('DeletionGroup');

export const treeGroupsSchema = z.object({
  details: groupSchema
    .extend({
      name: nameSchema,
      species: shortTextSchema.nullable(),
      taxonId: z.int32().nullable(),
      storyNote: noteSchema,
    })
    .openapi('TreeDetailsGroup'),
  location: groupSchema
    .extend({ lat: latitudeSchema, lng: longitudeSchema, placeName: shortTextSchema.nullable() })
    .openapi('TreeLocationGroup'),
  privacy: groupSchema
    .extend({ privacy: z.enum(['private', 'public']), exactLocation: z.boolean() })
    .openapi('TreePrivacyGroup'),
  reminder: groupSchema
    .extend({ reminderDays: z.int32().min(1).nullable() })
    .openapi('TreeReminderGroup'),
  memorial: groupSchema
    .extend({ memorial: z.union([memorialSchema, z.null()]) })
    .openapi('TreeMemorialGroup'),
  deletion: deletionGroupSchema,
});

export const visitGroupsSchema = z.object({
  parent: groupSchema.extend({ treeId: idSchema }).openapi('VisitParentGroup'),
  capture: groupSchema
    .extend({
      takenAt: instantSchema,
      takenAtLocal: localDateTimeSchema,
      utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).nullable(),
      isDateEstimated: z.boolean(),
      lat: latitudeSchema.nullable(),
      lng: longitudeSchema.nullable(),
      headingDeg: z.number().min(0).max(360).nullable(),
      pitchDeg: z.number().min(-90).max(90).nullable(),
    })
    .openapi('VisitCaptureGroup'),
  note: groupSchema.extend({ note: noteSchema }).openapi('VisitNoteGroup'),
  deletion: deletionGroupSchema,
});

export const photoGroupsSchema = z.object({
  alignment: groupSchema
    .extend({ alignment: z.union([alignmentSchema, z.null()]) })
    .openapi('PhotoAlignmentGroup'),
  deletion: deletionGroupSchema,
});

export type Memorial = z.infer<typeof memorialSchema>;
export type Alignment = z.infer<typeof alignmentSchema>;
export type DeletionGroup = z.infer<typeof deletionGroupSchema>;
