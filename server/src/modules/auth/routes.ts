import { createRoute } from '@hono/zod-openapi';

import { getClientAddress } from '../../http/getClientAddress.ts';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { toAccount } from '../users/schemas.ts';
import { requireUser } from './middleware.ts';
import { codeRequestSchema, sessionRequestSchema, sessionSchema } from './schemas.ts';
import { sendSignInCode, signIn } from './service.ts';
import { deleteSession } from './sessions.ts';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'sendSignInCode',
    summary: 'Email a sign-in code',
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: {
      204: { description: 'The code was sent' },
      ...describeErrors('invalid_request', 'rate_limited', 'mail_unavailable'),
    },
  }),
  async (c) => {
    const { email } = c.req.valid('json');
    await sendSignInCode(c.var.dependencies, { email, clientAddress: getClientAddress(c) });
    return c.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/session',
    operationId: 'signIn',
    summary: 'Exchange a code for a session token',
    request: { body: describeJsonBody(sessionRequestSchema) },
    responses: {
      200: describeJsonResponse(sessionSchema, 'The session. A new account has no `displayName`.'),
      ...describeErrors('invalid_request', 'invalid_code', 'code_expired', 'rate_limited'),
    },
  }),
  async (c) => {
    const { token, user } = await signIn(c.var.dependencies, {
      ...c.req.valid('json'),
      clientAddress: getClientAddress(c),
    });
    return c.json({ token, user: toAccount(user) }, 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'signOut',
    summary: 'End this session',
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    responses: { 204: { description: 'The token is revoked' }, ...describeErrors('unauthorized') },
  }),
  async (c) => {
    await deleteSession(c.var.dependencies, c.var.sessionToken);
    return c.body(null, 204);
  },
);
