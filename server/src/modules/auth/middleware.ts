import type { Context, MiddlewareHandler } from 'hono';
import { getCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';

import type { UserRow } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import type { AppEnv } from '../../http/router.ts';
import { findSessionUser } from './sessions.ts';

/** The web pages keep their session token in this cookie. */
export const SESSION_COOKIE_NAME = 'leafback_session';

interface UserEnv {
  Variables: AppEnv['Variables'] & { user: UserRow; sessionToken: string };
}

interface ViewerEnv {
  Variables: AppEnv['Variables'] & { viewer: UserRow | null };
}

async function authenticateBearer<Env extends AppEnv>(
  c: Context<Env>,
): Promise<{ user: UserRow; token: string }> {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const user = token ? await findSessionUser(c.var.dependencies, token) : null;
  if (!token || !user) {
    throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked.');
  }
  return { user, token };
}

/** Sets `c.var.user` from the bearer token, or answers 401. */
export const requireUser = createMiddleware<UserEnv>(async (c, next) => {
  const { user, token } = await authenticateBearer(c);
  c.set('user', user);
  c.set('sessionToken', token);
  await next();
});

/**
 * Sets `c.var.viewer`, which is null for an anonymous request. It also reads the session cookie,
 * because an `<img>` sends no bearer token, so a route that writes needs CSRF protection with it.
 */
export const identifyViewer = createMiddleware<ViewerEnv>(async (c, next) => {
  if (c.req.header('Authorization') === undefined) {
    const token = getCookie(c, SESSION_COOKIE_NAME);
    c.set('viewer', token ? await findSessionUser(c.var.dependencies, token) : null);
  } else {
    c.set('viewer', (await authenticateBearer(c)).user);
  }
  await next();
});

/** Applies `limit` to each user. List it after `requireUser`. */
export function limitUserRate(limit: RateLimit): MiddlewareHandler<UserEnv> {
  return async (c, next) => {
    await c.var.dependencies.rateLimiter.consume(limit, c.var.user.id);
    await next();
  };
}
