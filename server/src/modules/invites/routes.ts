import { createRoute } from '@hono/zod-openapi';

import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  JPEG_CONTENT,
  OPTIONAL_BEARER_SECURITY,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { sendJpeg } from '../../http/sendJpeg.ts';
import { createActionRoute } from '../auth/createActionRoute.ts';
import { identifyViewer, limitUserRate, requireUser } from '../auth/middleware.ts';
import { treeParamsSchema } from '../members/schemas.ts';
import { acceptInvite, getInvitePreview, openInviteCover } from './join.ts';
import {
  acceptanceSchema,
  acceptRequestSchema,
  createdInviteSchema,
  inviteListSchema,
  invitePreviewSchema,
  inviteRequestSchema,
  revokeQuerySchema,
  tokenParamsSchema,
} from './schemas.ts';
import { createInvite, listOpenInvites, revokeInvite } from './service.ts';

const INVITE_RATE_LIMIT = { name: 'invite', maxCount: 100, windowSeconds: 3600 };

export const inviteRoutes = createRouter();

inviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites',
    operationId: 'createInvite',
    summary: 'Create an invite link that lasts 14 days',
    security: BEARER_SECURITY,
    middleware: [requireUser, limitUserRate(INVITE_RATE_LIMIT)] as const,
    request: { body: describeJsonBody(inviteRequestSchema) },
    responses: {
      201: describeJsonResponse(
        createdInviteSchema,
        'Only this response has the token and the URL',
      ),
      ...describeErrors(
        'invalid_request',
        'unauthorized',
        'forbidden',
        'not_found',
        'rate_limited',
      ),
    },
  }),
  async (c) =>
    c.json(await createInvite(c.var.dependencies, c.var.user.id, c.req.valid('json').treeId), 201),
);

inviteRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/invites',
    operationId: 'listInvites',
    summary: "List a tree's open invites",
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    request: { query: treeParamsSchema },
    responses: {
      200: describeJsonResponse(inviteListSchema, 'The newest first'),
      ...describeErrors('invalid_request', 'unauthorized', 'forbidden', 'not_found'),
    },
  }),
  async (c) =>
    c.json(
      await listOpenInvites(c.var.dependencies, c.var.user.id, c.req.valid('query').treeId),
      200,
    ),
);

inviteRoutes.openapi(
  createActionRoute(
    {
      method: 'delete',
      path: '/invites',
      operationId: 'revokeInvite',
      summary: 'Revoke an invite',
      request: { query: revokeQuerySchema },
    },
    'forbidden',
    'not_found',
  ),
  async (c) => {
    await revokeInvite(c.var.dependencies, c.var.user.id, c.req.valid('query').inviteId);
    return c.body(null, 204);
  },
);

inviteRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/invites/{token}',
    operationId: 'previewInvite',
    summary: "Preview an invite's tree",
    security: OPTIONAL_BEARER_SECURITY,
    middleware: [identifyViewer] as const,
    request: { params: tokenParamsSchema },
    responses: {
      200: describeJsonResponse(invitePreviewSchema, 'The preview'),
      ...describeErrors('unauthorized', 'invite_invalid'),
    },
  }),
  async (c) =>
    c.json(
      await getInvitePreview(
        c.var.dependencies,
        c.var.viewer?.id ?? null,
        c.req.valid('param').token,
      ),
      200,
    ),
);

inviteRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/invites/{token}/cover',
    operationId: 'downloadInviteCover',
    summary: "Download the preview's photo",
    request: { params: tokenParamsSchema },
    responses: {
      200: { description: 'At most 2048 px, without metadata', content: JPEG_CONTENT },
      ...describeErrors('not_found', 'invite_invalid', 'storage_unavailable'),
    },
  }),
  async (c) =>
    sendJpeg(c, await openInviteCover(c.var.dependencies, c.req.valid('param').token), {}),
);

inviteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invites/{token}/accept',
    operationId: 'acceptInvite',
    summary: 'Join the tree as a keeper',
    security: BEARER_SECURITY,
    middleware: [requireUser, limitUserRate(INVITE_RATE_LIMIT)] as const,
    request: {
      params: tokenParamsSchema,
      body: { ...describeJsonBody(acceptRequestSchema), required: false },
    },
    responses: {
      200: describeJsonResponse(acceptanceSchema, 'The next pull brings the tree'),
      ...describeErrors(
        'invalid_request',
        'unauthorized',
        'member_limit_reached',
        'invite_invalid',
        'rate_limited',
      ),
    },
  }),
  async (c) => {
    const { token } = c.req.valid('param');
    const { isHiddenFromPublic } = c.req.valid('json');
    return c.json(
      await acceptInvite(c.var.dependencies, c.var.user.id, token, isHiddenFromPublic),
      200,
    );
  },
);
