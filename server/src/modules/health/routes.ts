import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';

import { describeErrors, describeJsonResponse } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health');

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    responses: {
      200: describeJsonResponse(healthSchema, 'The server is ready'),
      ...describeErrors('service_unavailable'),
    },
  }),
  async (c) => {
    await c.var.dependencies.db.execute(sql`SELECT 1`);
    return c.json({ status: 'ok' as const }, 200);
  },
);
