import { Hono } from 'hono';
import { except } from 'hono/combine';

import { apiRoutes } from './api.ts';
import type { Dependencies } from './dependencies.ts';
import { ApiError, handleError } from './http/errors.ts';
import { limitBody } from './http/limitBody.ts';
import { logRequest } from './http/logRequest.ts';
import type { AppEnv } from './http/router.ts';
import { ADD_VISIT_PATH } from './web/diary/addVisitRoutes.tsx';
import { webRoutes } from './web/routes.ts';

const MAX_BODY_BYTES = 64 * 1024;

/** These routes set their own body limit, after authentication. */
const LARGE_BODY_PATHS = ['/sync/push', '/photos', '/me/avatar', ADD_VISIT_PATH];

export function createApp(dependencies: Dependencies): Hono<AppEnv> {
  const app = new Hono<AppEnv>();

  app.use(async (c, next) => {
    c.set('dependencies', dependencies);
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    await next();
  });
  app.use(logRequest);
  app.use(except(LARGE_BODY_PATHS, limitBody(MAX_BODY_BYTES)));

  app.route('/', apiRoutes);
  app.route('/', webRoutes);

  app.notFound((c) => handleError(new ApiError('not_found', 'No such route.'), c));
  app.onError(handleError);
  return app;
}
