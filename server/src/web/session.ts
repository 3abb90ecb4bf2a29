import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import { HTTPException } from 'hono/http-exception';
import type { CookieOptions } from 'hono/utils/cookie';

import type { UserRow } from '../db/schema/users.ts';
import { SESSION_COOKIE_NAME } from '../modules/auth/middleware.ts';
import { deleteSession, findSessionUser, SESSION_TTL_MS } from '../modules/auth/sessions.ts';
import type { PageContext, PageEnv } from './context.ts';

const FORM_RATE_LIMIT = { name: 'web_form', maxCount: 120, windowSeconds: 60 };
const NEXT_PATH_PATTERN = /^\/(diary|s|join|report)(\/[\w-]+)*$/;

export function getCookieOptions(c: PageContext): CookieOptions {
  const secure = c.var.dependencies.config.PUBLIC_URL.startsWith('https:');
  return { httpOnly: true, sameSite: 'Lax', path: '/', secure };
}

/** Sets `c.var.viewer` from the session cookie. */
export const readSession = createMiddleware<PageEnv>(async (c, next) => {
  const token = getCookie(c, SESSION_COOKIE_NAME);
  c.set('viewer', token ? await findSessionUser(c.var.dependencies, token) : null);
  await next();
});

export function startSession(c: PageContext, token: string): void {
  const maxAge = SESSION_TTL_MS / 1000;
  setCookie(c, SESSION_COOKIE_NAME, token, { ...getCookieOptions(c), maxAge });
}

export async function endSession(c: PageContext): Promise<void> {
  const token = deleteCookie(c, SESSION_COOKIE_NAME, getCookieOptions(c));
  if (token) await deleteSession(c.var.dependencies, token);
}

/** Returns the page to open after sign-in. It is always one of this site's. */
export function getNextPath(c: PageContext): string {
  const nextPath = c.req.query('next') ?? '';
  return NEXT_PATH_PATTERN.test(nextPath) ? nextPath : '/diary';
}

export function formatSignInUrl(nextPath: string, step: '' | '/code' | '/name' = ''): string {
  return `/sign-in${step}?next=${encodeURIComponent(nextPath)}`;
}

/**
 * Returns the signed-in user, and counts a POST against their rate limit. Without a session or a
 * display name, it throws a redirect to sign-in, which then leads to `nextPath`.
 */
export async function requireViewer(c: PageContext, nextPath = c.req.path): Promise<UserRow> {
  const { viewer, dependencies } = c.var;
  if (!viewer?.displayName) {
    const url = formatSignInUrl(nextPath, viewer ? '/name' : '');
    throw new HTTPException(303, { res: c.redirect(url, 303) });
  }
  if (c.req.method === 'POST') await dependencies.rateLimiter.consume(FORM_RATE_LIMIT, viewer.id);
  return viewer;
}
