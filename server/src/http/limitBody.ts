import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './errors.ts';
import type { AppEnv } from './router.ts';

export function limitBody(maxBytes: number): MiddlewareHandler<AppEnv> {
  const checkBody = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError('payload_too_large', `The request body exceeds ${maxBytes} bytes.`);
    },
  });
  // Looking at the body makes the adapter build a whole Request, which a GET never needs.
  return (c, next) => (c.req.method === 'GET' ? next() : checkBody(c, next));
}
