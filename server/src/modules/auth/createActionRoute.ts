import type { RouteConfig } from '@hono/zod-openapi';

import type { ErrorCode } from '../../http/errors.ts';
import { BEARER_SECURITY, describeErrors } from '../../http/openApi.ts';
import { limitUserRate, requireUser } from './middleware.ts';

const ACTION_RATE_LIMIT = { name: 'action', maxCount: 300, windowSeconds: 60 };

type ActionConfig = Pick<RouteConfig, 'method' | 'path' | 'operationId' | 'summary' | 'request'>;

type ActionDefaults = {
  security: typeof BEARER_SECURITY;
  middleware: [typeof requireUser, ReturnType<typeof limitUserRate>];
  responses: { 204: { description: string } };
};

/** Describes a signed-in, rate-limited and idempotent write that answers 204. */
export function createActionRoute<const Config extends ActionConfig>(
  config: Config,
  ...errorCodes: ErrorCode[]
): Config & ActionDefaults {
  return {
    ...config,
    security: BEARER_SECURITY,
    middleware: [requireUser, limitUserRate(ACTION_RATE_LIMIT)],
    responses: {
      204: { description: 'Done. A repeat changes nothing.' },
      ...describeErrors('invalid_request', 'unauthorized', 'rate_limited', ...errorCodes),
    },
  };
}
