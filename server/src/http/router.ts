import { OpenAPIHono } from '@hono/zod-openapi';

import type { Dependencies } from '../dependencies.ts';
import { ApiError, describeValidationError } from './errors.ts';

export interface AppEnv {
  Variables: { dependencies: Dependencies };
}

/** Creates a router that answers a request that fails its schema with `invalid_request`. */
export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) {
        throw new ApiError('invalid_request', describeValidationError(result.error));
      }
    },
  });
}
