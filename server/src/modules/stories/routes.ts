import { createRoute } from '@hono/zod-openapi';

import { idParamsSchema } from '../../http/fieldSchemas.ts';
import {
  describeErrors,
  describeJsonResponse,
  OPTIONAL_BEARER_SECURITY,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { identifyViewer } from '../auth/middleware.ts';
import { getPersonPage } from './people.ts';
import {
  linkParamsSchema,
  pageQuerySchema,
  personPageSchema,
  storySchema,
  storyVisitPageSchema,
} from './schemas.ts';
import { getStory, listStoryVisits } from './service.ts';

export const storyRoutes = createRouter();

storyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stories/{id}',
    operationId: 'getStory',
    summary: 'Read a public story with its 20 newest visits',
    security: OPTIONAL_BEARER_SECURITY,
    middleware: [identifyViewer] as const,
    request: { params: linkParamsSchema },
    responses: {
      200: describeJsonResponse(storySchema, 'The story'),
      ...describeErrors('unauthorized', 'not_found'),
    },
  }),
  async (c) =>
    c.json(
      await getStory(c.var.dependencies, c.var.viewer?.id ?? null, c.req.valid('param').id),
      200,
    ),
);

storyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stories/{id}/visits',
    operationId: 'listStoryVisits',
    summary: "Read a page of a story's visits, newest first",
    security: OPTIONAL_BEARER_SECURITY,
    middleware: [identifyViewer] as const,
    request: { params: linkParamsSchema, query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(storyVisitPageSchema, 'Up to 20 visits'),
      ...describeErrors('invalid_request', 'unauthorized', 'not_found'),
    },
  }),
  async (c) => {
    const { dependencies, viewer } = c.var;
    const page = await listStoryVisits(
      dependencies,
      viewer?.id ?? null,
      c.req.valid('param').id,
      c.req.valid('query').cursor,
    );
    return c.json(page, 200);
  },
);

storyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/people/{id}',
    operationId: 'getPerson',
    summary: 'Read a person with the public stories that credit them',
    security: OPTIONAL_BEARER_SECURITY,
    middleware: [identifyViewer] as const,
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(personPageSchema, 'The person and up to 20 stories'),
      ...describeErrors('invalid_request', 'unauthorized', 'not_found'),
    },
  }),
  async (c) => {
    const { dependencies, viewer } = c.var;
    const page = await getPersonPage(
      dependencies,
      viewer?.id ?? null,
      c.req.valid('param').id,
      c.req.valid('query').cursor,
    );
    return c.json(page, 200);
  },
);
