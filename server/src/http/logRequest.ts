import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';

import type { AppEnv } from './router.ts';

/** Logs the route template, never the path, which can hold an invite token. */
export const logRequest = createMiddleware<AppEnv>(async (c, next) => {
  const startTime = performance.now();
  await next();
  c.var.dependencies.logger.info(
    {
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startTime),
    },
    'request',
  );
});
