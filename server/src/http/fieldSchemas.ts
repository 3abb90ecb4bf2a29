import { z } from '@hono/zod-openapi';

const MAX_NAME_LENGTH = 80;
const ISO_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

/** PostgreSQL has no year 0, and `Date` reads its years below 100 as 19xx or 20xx. */
const MIN_INSTANT = '1000';

export const idSchema = z.guid().toLowerCase().openapi({ format: 'uuid' });

export const idParamsSchema = z.object({ id: idSchema });

/** A UTC instant, normalised to `Date.prototype.toISOString` so that string order is time order. */
export const instantSchema = z.iso
  .datetime({ abort: true })
  .overwrite((instant) =>
    instant.length === ISO_LENGTH ? instant : new Date(instant).toISOString(),
  )
  .refine((instant) => instant >= MIN_INSTANT, `must be in the year ${MIN_INSTANT} or later`);

function countCodePoints(text: string): number {
  return [...text].length;
}

/** Text of at most `maxLength` code points that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
      `must have at most ${maxLength} characters`,
    )
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL or a lone surrogate',
    )
    .openapi({ maxLength });
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);

export const nameSchema = shortTextSchema
  .refine((name) => name.trim() !== '', 'must not be blank')
  .openapi({ minLength: 1, maxLength: MAX_NAME_LENGTH });
