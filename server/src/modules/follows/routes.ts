import { createRoute } from '@hono/zod-openapi';

import { idParamsSchema } from '../../http/fieldSchemas.ts';
import { BEARER_SECURITY, describeErrors, describeJsonResponse } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { createActionRoute } from '../auth/createActionRoute.ts';
import { requireUser } from '../auth/middleware.ts';
import { feedPageSchema, pageQuerySchema } from '../stories/schemas.ts';
import { getFeedPage } from './feed.ts';
import { followsSchema } from './schemas.ts';
import {
  followPerson,
  followStory,
  listFollows,
  unfollowPerson,
  unfollowStory,
} from './service.ts';

export const followRoutes = createRouter();

followRoutes.openapi(
  createActionRoute(
    {
      method: 'put',
      path: '/stories/{id}/follow',
      operationId: 'followStory',
      summary: 'Follow a tree',
      request: { params: idParamsSchema },
    },
    'not_found',
    'follow_limit_reached',
  ),
  async (c) => {
    await followStory(c.var.dependencies, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

followRoutes.openapi(
  createActionRoute({
    method: 'delete',
    path: '/stories/{id}/follow',
    operationId: 'unfollowStory',
    summary: 'Stop following a tree',
    request: { params: idParamsSchema },
  }),
  async (c) => {
    await unfollowStory(c.var.dependencies, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

followRoutes.openapi(
  createActionRoute(
    {
      method: 'put',
      path: '/people/{id}/follow',
      operationId: 'followPerson',
      summary: 'Follow a person',
      request: { params: idParamsSchema },
    },
    'not_found',
    'follow_limit_reached',
  ),
  async (c) => {
    await followPerson(c.var.dependencies, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

followRoutes.openapi(
  createActionRoute({
    method: 'delete',
    path: '/people/{id}/follow',
    operationId: 'unfollowPerson',
    summary: 'Stop following a person',
    request: { params: idParamsSchema },
  }),
  async (c) => {
    await unfollowPerson(c.var.dependencies, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

followRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/follows',
    operationId: 'listFollows',
    summary: 'List the followed stories and people',
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    responses: {
      200: describeJsonResponse(followsSchema, 'Stories that are not public now are left out'),
      ...describeErrors('unauthorized'),
    },
  }),
  async (c) => c.json(await listFollows(c.var.dependencies, c.var.user.id), 200),
);

followRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/feed',
    operationId: 'getFeed',
    summary: 'Read the public visits of followed trees and people, newest first',
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    request: { query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(feedPageSchema, 'Up to 20 visits'),
      ...describeErrors('invalid_request', 'unauthorized'),
    },
  }),
  async (c) =>
    c.json(await getFeedPage(c.var.dependencies, c.var.user.id, c.req.valid('query').cursor), 200),
);
