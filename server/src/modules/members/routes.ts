import { createRoute } from '@hono/zod-openapi';

import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { createActionRoute } from '../auth/createActionRoute.ts';
import { requireUser } from '../auth/middleware.ts';
import { listFormerMemberships } from './formerMemberships.ts';
import {
  formerMembershipsSchema,
  memberParamsSchema,
  optOutSchema,
  transferSchema,
  treeParamsSchema,
} from './schemas.ts';
import { removeMember, setHiddenFromPublic, transferOwnership } from './service.ts';

export const memberRoutes = createRouter();

memberRoutes.openapi(
  createActionRoute(
    {
      method: 'delete',
      path: '/trees/{treeId}/members/{userId}',
      operationId: 'removeMember',
      summary: "Remove a keeper, or leave with the user's own id",
      request: { params: memberParamsSchema },
    },
    'forbidden',
    'not_found',
    'owner_cannot_leave',
  ),
  async (c) => {
    await removeMember(c.var.dependencies, { ...c.req.valid('param'), actorId: c.var.user.id });
    return c.body(null, 204);
  },
);

memberRoutes.openapi(
  createActionRoute(
    {
      method: 'put',
      path: '/trees/{treeId}/owner',
      operationId: 'transferOwnership',
      summary: 'Hand the tree to one of its keepers',
      request: { params: treeParamsSchema, body: describeJsonBody(transferSchema) },
    },
    'forbidden',
    'not_found',
  ),
  async (c) => {
    await transferOwnership(c.var.dependencies, {
      ...c.req.valid('param'),
      ...c.req.valid('json'),
      actorId: c.var.user.id,
    });
    return c.body(null, 204);
  },
);

memberRoutes.openapi(
  createActionRoute(
    {
      method: 'put',
      path: '/trees/{treeId}/membership',
      operationId: 'setHiddenFromPublic',
      summary: "Hide or show the user's own visits in the tree's public story",
      request: { params: treeParamsSchema, body: describeJsonBody(optOutSchema) },
    },
    'not_found',
  ),
  async (c) => {
    await setHiddenFromPublic(c.var.dependencies, {
      ...c.req.valid('param'),
      ...c.req.valid('json'),
      userId: c.var.user.id,
    });
    return c.body(null, 204);
  },
);

memberRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/former-memberships',
    operationId: 'listFormerMemberships',
    summary: 'List the trees that the user no longer keeps and that still hold their visits',
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    responses: {
      200: describeJsonResponse(formerMembershipsSchema, 'The latest to end first'),
      ...describeErrors('unauthorized'),
    },
  }),
  async (c) => c.json(await listFormerMemberships(c.var.dependencies, c.var.user.id), 200),
);
