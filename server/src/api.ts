import { createRouter } from './http/router.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { photoRoutes } from './modules/photos/routes.ts';
import { syncRoutes } from './modules/sync/routes.ts';
import { userRoutes } from './modules/users/routes.ts';

/** Every route of the JSON API. `openapi.json` is generated from this router. */
export const apiRoutes = createRouter();

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});

apiRoutes.route('/', healthRoutes);
apiRoutes.route('/', authRoutes);
apiRoutes.route('/', userRoutes);
apiRoutes.route('/', syncRoutes);
apiRoutes.route('/', photoRoutes);
