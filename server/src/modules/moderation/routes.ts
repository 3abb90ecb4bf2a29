import { createRoute } from '@hono/zod-openapi';

import { idParamsSchema } from '../../http/fieldSchemas.ts';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { createActionRoute } from '../auth/createActionRoute.ts';
import { requireUser } from '../auth/middleware.ts';
import { blockPerson, listBlockedPeople, unblockPerson } from './blocks.ts';
import { createReport } from './reports.ts';
import { blocksSchema, reportSchema } from './schemas.ts';

export const moderationRoutes = createRouter();

moderationRoutes.openapi(
  createActionRoute(
    {
      method: 'post',
      path: '/reports',
      operationId: 'createReport',
      summary: 'Report a public story, visit or person',
      request: { body: describeJsonBody(reportSchema) },
    },
    'not_found',
  ),
  async (c) => {
    await createReport(c.var.dependencies, c.var.user.id, c.req.valid('json'));
    return c.body(null, 204);
  },
);

moderationRoutes.openapi(
  createActionRoute(
    {
      method: 'put',
      path: '/people/{id}/block',
      operationId: 'blockPerson',
      summary: 'Block a person',
      request: { params: idParamsSchema },
    },
    'not_found',
  ),
  async (c) => {
    await blockPerson(c.var.dependencies, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

moderationRoutes.openapi(
  createActionRoute({
    method: 'delete',
    path: '/people/{id}/block',
    operationId: 'unblockPerson',
    summary: 'Unblock a person',
    request: { params: idParamsSchema },
  }),
  async (c) => {
    await unblockPerson(c.var.dependencies, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

moderationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/blocks',
    operationId: 'listBlocks',
    summary: 'List the blocked people',
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    responses: {
      200: describeJsonResponse(blocksSchema, 'The latest block first'),
      ...describeErrors('unauthorized'),
    },
  }),
  async (c) => c.json(await listBlockedPeople(c.var.dependencies, c.var.user.id), 200),
);
