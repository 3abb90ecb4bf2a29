import { z } from '@hono/zod-openapi';

import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { entitySchema, recordSchema } from './recordSchemas.ts';

const MAX_PUSH_ROW_COUNT = 500;

const runIdSchema = idSchema.optional().openapi({
  description:
    'A random id that the pushes and pulls of one sync share. ' +
    'Those pulls omit the records that the pushes created exactly as sent.',
});

export const pushRequestSchema = z
  .object({
    lastCommitId: idSchema.nullish(),
    runId: runIdSchema,
    // Rows are parsed one by one, so that an invalid row fails alone.
    changes: z
      .array(z.unknown())
      .max(MAX_PUSH_ROW_COUNT, `must have at most ${MAX_PUSH_ROW_COUNT} rows`)
      .openapi({
        type: 'array',
        maxItems: MAX_PUSH_ROW_COUNT,
        items: { $ref: '#/components/schemas/SyncChange' },
      }),
  })
  .openapi('PushRequest');

const pushStatusSchema = z
  .enum(['ok', 'invalid', 'forbidden', 'not_found', 'deleted', 'clock_skew'])
  .openapi('PushStatus');

const pushResultSchema = z
  .object({
    id: z.string().openapi({ description: 'As it was sent; empty for a row without an id.' }),
    status: pushStatusSchema,
    message: z.string().optional().openapi({ description: 'The cause of a rejection.' }),
  })
  .openapi('PushResult');

export const pushResponseSchema = z
  .object({
    results: z.array(pushResultSchema).openapi({ description: 'In the order of `changes`.' }),
    lastCommitId: idSchema,
    serverTime: instantSchema,
  })
  .openapi('PushResponse');

export const pullQuerySchema = z.object({
  since: z.string().optional().openapi({ description: 'The last `cursor`. Omit it at first.' }),
  runId: runIdSchema,
});

const removalReasonSchema = z.enum(['deleted', 'purged', 'access_lost']).openapi('RemovalReason', {
  description:
    '`deleted`: someone else deleted the record. `purged`: the record is gone for good. ' +
    "`access_lost`: the user can no longer read the record's tree, so a device keeps the user's own visits.",
});

const removalSchema = z
  .object({ entity: entitySchema, id: z.string(), reason: removalReasonSchema })
  .openapi('SyncRemoval');

export const pullResponseSchema = z
  .object({
    changes: z.array(recordSchema),
    removals: z.array(removalSchema),
    cursor: z.string(),
    lastCommitId: idSchema,
    hasMore: z.boolean(),
    serverTime: instantSchema,
  })
  .openapi('PullResponse');

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushStatus = z.infer<typeof pushStatusSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type RemovalReason = z.infer<typeof removalReasonSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
