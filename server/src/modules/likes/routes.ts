import { idParamsSchema } from '../../http/fieldSchemas.ts';
import { createRouter } from '../../http/router.ts';
import { createActionRoute } from '../auth/createActionRoute.ts';
import { likeStory, unlikeStory } from './service.ts';

export const likeRoutes = createRouter();

likeRoutes.openapi(
  createActionRoute(
    {
      method: 'put',
      path: '/stories/{id}/like',
      operationId: 'likeStory',
      summary: 'Like a story',
      request: { params: idParamsSchema },
    },
    'not_found',
  ),
  async (c) => {
    await likeStory(c.var.dependencies, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

likeRoutes.openapi(
  createActionRoute({
    method: 'delete',
    path: '/stories/{id}/like',
    operationId: 'unlikeStory',
    summary: 'Remove a like',
    request: { params: idParamsSchema },
  }),
  async (c) => {
    await unlikeStory(c.var.dependencies, c.var.user.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
