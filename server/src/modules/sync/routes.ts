import { createRoute } from '@hono/zod-openapi';

import { limitBody } from '../../http/limitBody.ts';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { limitUserRate, requireUser } from '../auth/middleware.ts';
import { pullChanges } from './pull/pullChanges.ts';
import { pushChanges } from './push/pushChanges.ts';
import { changeSchema } from './recordSchemas.ts';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './schemas.ts';

/** Holds 500 rows whose texts are all at their limits and need JSON escapes. */
const MAX_PUSH_BYTES = 10 * 1024 * 1024;
const PUSH_RATE_LIMIT = { name: 'push', maxCount: 1200, windowSeconds: 60 };

export const syncRoutes = createRouter();

syncRoutes.openAPIRegistry.register('SyncChange', changeSchema);

syncRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/sync/push',
    operationId: 'pushChanges',
    summary: "Store a device's changes",
    security: BEARER_SECURITY,
    middleware: [requireUser, limitUserRate(PUSH_RATE_LIMIT), limitBody(MAX_PUSH_BYTES)] as const,
    request: { body: describeJsonBody(pushRequestSchema) },
    responses: {
      200: describeJsonResponse(pushResponseSchema, 'A status for each row'),
      ...describeErrors(
        'invalid_request',
        'unauthorized',
        'reset_required',
        'payload_too_large',
        'rate_limited',
      ),
    },
  }),
  async (c) =>
    c.json(await pushChanges(c.var.dependencies, c.var.user.id, c.req.valid('json')), 200),
);

syncRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullChanges',
    summary: 'Read the changes after a cursor',
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    request: { query: pullQuerySchema },
    responses: {
      200: describeJsonResponse(pullResponseSchema, 'Up to 1,000 records and removals'),
      ...describeErrors('invalid_request', 'unauthorized', 'reset_required'),
    },
  }),
  async (c) =>
    c.json(await pullChanges(c.var.dependencies, c.var.user.id, c.req.valid('query')), 200),
);
