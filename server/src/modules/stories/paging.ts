import { z } from '@hono/zod-openapi';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { ApiError } from '../../http/errors.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';

// Keyset paging, newest first, by an instant and then an id.

const PAGE_SIZE = 20;

/** One row more than a page tells whether another page follows. */
export const FETCH_SIZE = PAGE_SIZE + 1;

const cursorSchema = z.tuple([instantSchema, idSchema]);

/** Holds for the rows after `cursor`, and for every row without one. */
export function isAfterCursor(cursor: string | undefined, instant: PgColumn, id: PgColumn): SQL {
  if (cursor === undefined) return sql`true`;
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (!data) throw new ApiError('invalid_request', 'cursor: must be the nextCursor of a page');
  return sql`(${instant}, ${id}) < (${data[0]}, ${data[1]})`;
}

/** Cuts up to FETCH_SIZE rows to a page. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  getInstant: (row: Row) => Date,
): { rows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? `${getInstant(lastRow).toISOString()}_${lastRow.id}` : null,
  };
}
