import { z } from 'zod';

import { treeNameSchema } from '@/features/trees/core';
import { noteSchema } from '@/features/visits/core';
import { MAX_DEDICATION_LENGTH, MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { LEAP_YEAR } from '@/shared/constants/units';
import { createTextSchema } from '@/shared/utils/textSchema';

export const ARCHIVE_FORMAT = 'leafback-diary';
export const ARCHIVE_VERSION = 1;
export const MANIFEST_PATH = 'diary.json';
export const PHOTO_DIRECTORY = 'photos';

const MAX_UTC_OFFSET_MINUTES = 24 * 60;

// The rules are as strict as the server's, so that every restored record can be backed up.
const instantSchema = z.iso.datetime({ precision: 3 });
const hashSchema = z.hash('sha256').lowercase();
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
const yearOrDateSchema = z.union([z.string().regex(/^\d{4}$/), z.iso.date()]);
const recordFields = { id: z.uuid(), createdAt: instantSchema };

const memorialSchema = z.object({
  personName: shortTextSchema.min(1),
  bornDate: yearOrDateSchema.nullable(),
  diedDate: yearOrDateSchema.nullable(),
  dedication: createTextSchema(MAX_DEDICATION_LENGTH),
  remembranceDay: z
    .string()
    .refine((monthDay) => z.regexes.date.test(`${LEAP_YEAR}-${monthDay}`))
    .nullable(),
});

const photoSchema = z.object({
  id: z.uuid(),
  path: z.string(),
  width: z.int32().positive(),
  height: z.int32().positive(),
  contentHash: hashSchema,
  sourceHash: hashSchema,
  sortIndex: z.int32().nonnegative(),
  alignment: z
    .object({
      scale: z.number().positive(),
      rotationDeg: z.number(),
      translateX: z.number(),
      translateY: z.number(),
      source: z.enum(['automatic', 'manual']),
      referenceFrameId: z.uuid(),
    })
    .nullable(),
});

const visitSchema = z.object({
  ...recordFields,
  /** Set only for a visit by someone other than the person who saved the archive. */
  authorName: shortTextSchema.nullable(),
  takenAt: instantSchema,
  takenAtLocal: z.string().refine((time) => instantSchema.safeParse(`${time}.000Z`).success),
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).nullable(),
  isDateEstimated: z.boolean(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  headingDeg: z.number().min(0).max(360).nullable(),
  pitchDeg: z.number().min(-90).max(90).nullable(),
  note: noteSchema,
  photos: z.array(photoSchema),
});

export const archivedTreeSchema = z.object({
  ...recordFields,
  name: treeNameSchema,
  species: shortTextSchema.nullable(),
  taxonId: z.int32().nullable(),
  storyNote: noteSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeName: shortTextSchema.nullable(),
  reminderDays: z.int32().positive().nullable(),
  memorial: memorialSchema.nullable(),
  visits: z.array(visitSchema),
});

/** The part of the manifest that every version of the format shares. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: instantSchema,
  trees: z.array(archivedTreeSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ArchivedTree = z.infer<typeof archivedTreeSchema>;
export type ArchivedVisit = z.infer<typeof visitSchema>;
export type ArchivedPhoto = z.infer<typeof photoSchema>;
