import { createRouter } from './http/router.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { followRoutes } from './modules/follows/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { inviteRoutes } from './modules/invites/routes.ts';
import { likeRoutes } from './modules/likes/routes.ts';
import { memberRoutes } from './modules/members/routes.ts';
import { moderationRoutes } from './modules/moderation/routes.ts';
import { photoRoutes } from './modules/photos/routes.ts';
import { storyRoutes } from './modules/stories/routes.ts';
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
apiRoutes.route('/', inviteRoutes);
apiRoutes.route('/', memberRoutes);
apiRoutes.route('/', storyRoutes);
apiRoutes.route('/', likeRoutes);
apiRoutes.route('/', followRoutes);
apiRoutes.route('/', moderationRoutes);
