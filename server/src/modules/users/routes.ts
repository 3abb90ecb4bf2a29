import { createRoute } from '@hono/zod-openapi';

import { limitBody } from '../../http/limitBody.ts';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  JPEG_CONTENT,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { sendJpeg } from '../../http/sendJpeg.ts';
import { limitUserRate, requireUser } from '../auth/middleware.ts';
import { MAX_PHOTO_BYTES } from '../photos/images.ts';
import { deleteAccount } from './deleteAccount.ts';
import { accountSchema, avatarParamsSchema, profileUpdateSchema, toAccount } from './schemas.ts';
import { openAvatar, updateProfile, uploadAvatar } from './service.ts';

const PROFILE_RATE_LIMIT = { name: 'profile', maxCount: 60, windowSeconds: 3600 };

const accountResponse = describeJsonResponse(accountSchema, 'The account');

export const userRoutes = createRouter();

userRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Read the account',
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    responses: { 200: accountResponse, ...describeErrors('unauthorized') },
  }),
  (c) => c.json(toAccount(c.var.user), 200),
);

userRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: 'Set the display name',
    security: BEARER_SECURITY,
    middleware: [requireUser, limitUserRate(PROFILE_RATE_LIMIT)] as const,
    request: { body: describeJsonBody(profileUpdateSchema) },
    responses: {
      200: accountResponse,
      ...describeErrors('invalid_request', 'unauthorized', 'rate_limited'),
    },
  }),
  async (c) => {
    const user = await updateProfile(c.var.dependencies, c.var.user.id, c.req.valid('json'));
    return c.json(toAccount(user), 200);
  },
);

userRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its trees, visits and photos',
    security: BEARER_SECURITY,
    middleware: [requireUser] as const,
    responses: { 204: { description: 'The account is gone' }, ...describeErrors('unauthorized') },
  }),
  async (c) => {
    await deleteAccount(c.var.dependencies, c.var.user.id);
    return c.body(null, 204);
  },
);

userRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/me/avatar',
    operationId: 'uploadAvatar',
    summary: 'Replace the avatar with the centre square of a JPEG',
    security: BEARER_SECURITY,
    middleware: [
      requireUser,
      limitUserRate(PROFILE_RATE_LIMIT),
      limitBody(MAX_PHOTO_BYTES),
    ] as const,
    request: { body: { required: true, content: JPEG_CONTENT } },
    responses: {
      200: accountResponse,
      ...describeErrors(
        'unauthorized',
        'payload_too_large',
        'invalid_image',
        'image_too_large',
        'rate_limited',
        'storage_unavailable',
      ),
    },
  }),
  async (c) => {
    const jpeg = new Uint8Array(await c.req.arrayBuffer());
    return c.json(toAccount(await uploadAvatar(c.var.dependencies, c.var.user.id, jpeg)), 200);
  },
);

userRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/me/avatar',
    operationId: 'deleteAvatar',
    summary: 'Remove the avatar',
    security: BEARER_SECURITY,
    middleware: [requireUser, limitUserRate(PROFILE_RATE_LIMIT)] as const,
    responses: { 200: accountResponse, ...describeErrors('unauthorized', 'rate_limited') },
  }),
  async (c) => {
    const user = await updateProfile(c.var.dependencies, c.var.user.id, { avatarId: null });
    return c.json(toAccount(user), 200);
  },
);

userRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/avatars/{avatarId}',
    operationId: 'downloadAvatar',
    summary: 'Download an avatar by its unguessable id',
    request: { params: avatarParamsSchema },
    responses: {
      200: { description: 'A square JPEG of 256 px', content: JPEG_CONTENT },
      ...describeErrors('invalid_request', 'not_found', 'storage_unavailable'),
    },
  }),
  async (c) => {
    const object = await openAvatar(c.var.dependencies, c.req.valid('param').avatarId);
    return sendJpeg(c, object, { 'Cache-Control': 'private, max-age=86400' });
  },
);
