import { z } from '@hono/zod-openapi';

import { describeValidationError } from '../../../http/errors.ts';
import { idSchema } from '../../../http/fieldSchemas.ts';
import { addMilliseconds, MINUTE_MS } from '../../../time.ts';
import type { RecordKey } from '../feed.ts';
import { changeSchema, writableEntitySchema, type Change } from '../recordSchemas.ts';
import type { Rejection } from './rejection.ts';

const MAX_CLOCK_SKEW_MINUTES = 5;

/** Clamping the timestamp instead would let a retried old edit beat a newer one. */
const CLOCK_SKEW: Rejection = {
  status: 'clock_skew',
  message: `updatedAt is more than ${MAX_CLOCK_SKEW_MINUTES} minutes ahead of serverTime.`,
};

const recordKeySchema = z.object({ entity: writableEntitySchema, id: idSchema });

export interface ParsedRow {
  sentId: string;
  /** The record that the row names, even when the rest of it is invalid. */
  key: RecordKey | undefined;
  /** Exactly one of `change` and `rejection` is set. */
  change?: Change;
  rejection?: Rejection;
}

function getSentId(row: unknown): string {
  const hasId = typeof row === 'object' && row !== null && 'id' in row;
  return hasId && typeof row.id === 'string' ? row.id : '';
}

export function parseRows(rows: unknown[], now: Date): ParsedRow[] {
  const maxUpdatedAt = addMilliseconds(now, MAX_CLOCK_SKEW_MINUTES * MINUTE_MS).toISOString();

  return rows.map((row) => {
    const sentId = getSentId(row);
    const { data: change, error } = changeSchema.safeParse(row);
    if (error) {
      const rejection: Rejection = { status: 'invalid', message: describeValidationError(error) };
      return { sentId, key: recordKeySchema.safeParse(row).data, rejection };
    }
    const groups = Object.values<{ updatedAt: string }>(change.groups);
    if (groups.some(({ updatedAt }) => updatedAt > maxUpdatedAt)) {
      return { sentId, key: change, rejection: CLOCK_SKEW };
    }
    return { sentId, key: change, change };
  });
}
