import { z } from 'zod';

import { noteSchema } from '@/features/visits/core';
import { MAX_DEDICATION_LENGTH, MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { createTextSchema } from '@/shared/utils/textSchema';

import { getMonthDay } from './utils/memorialDates';

const { errors } = treeFormStrings;
const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);

export const treeNameSchema = shortTextSchema.min(1, errors.nameMissing);

/** `YYYY`, `YYYY-MM-DD`, or empty if the date is unknown. */
export const memorialDateSchema = z
  .string()
  .trim()
  .refine((date) => /^([1-9]\d{3})?$/.test(date) || getMonthDay(date) !== null, errors.yearInvalid);

/** Compares at the precision that both dates have, so `2019` is not before `2019-05-01`. */
function isEarlierDate(date: string, otherDate: string): boolean {
  const length = Math.min(date.length, otherDate.length);
  return date.slice(0, length) < otherDate.slice(0, length);
}

const memorialSchema = z
  .object({
    personName: shortTextSchema.min(1, errors.personNameMissing),
    bornDate: memorialDateSchema,
    diedDate: memorialDateSchema,
    dedication: createTextSchema(MAX_DEDICATION_LENGTH),
    /** `MM-DD`, or `null` to follow `diedDate`. */
    remembranceDay: z.string().nullable(),
  })
  .refine(({ bornDate, diedDate }) => !isEarlierDate(diedDate, bornDate), {
    path: ['diedDate'],
    error: errors.diedBeforeBorn,
  });

/** What is typed into the memorial fields is kept, unchecked, while the switch is off. */
const uncheckedMemorialSchema = z.object({
  personName: z.string(),
  bornDate: z.string(),
  diedDate: z.string(),
  dedication: z.string(),
  remembranceDay: z.string().nullable(),
});

const coordinatesSchema = z.object(
  { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) },
  errors.locationMissing,
);

const treeFields = {
  name: treeNameSchema,
  species: shortTextSchema,
  taxonId: z.int().nullable(),
  storyNote: noteSchema,
  location: coordinatesSchema.nullable().pipe(coordinatesSchema),
  placeName: shortTextSchema,
  reminderDays: z.int().positive().nullable(),
};

export const treeFormSchema = z.discriminatedUnion('isMemorial', [
  z.object({ ...treeFields, isMemorial: z.literal(true), memorial: memorialSchema }),
  z.object({ ...treeFields, isMemorial: z.literal(false), memorial: uncheckedMemorialSchema }),
]);

export type TreeFormValues = z.input<typeof treeFormSchema>;
export type ValidTreeFormValues = z.output<typeof treeFormSchema>;
