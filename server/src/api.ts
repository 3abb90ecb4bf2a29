import { createRouter } from './http/router.ts';
import { healthRoutes } from './modules/health/routes.ts';

/** Every route of the JSON API. `openapi.json` is generated from this router. */
export const apiRoutes = createRouter();

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});

apiRoutes.route('/', healthRoutes);
