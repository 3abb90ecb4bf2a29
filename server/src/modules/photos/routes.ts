import { createRoute } from '@hono/zod-openapi';

import { limitBody } from '../../http/limitBody.ts';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonResponse,
  JPEG_CONTENT,
  OPTIONAL_BEARER_SECURITY,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { sendJpeg } from '../../http/sendJpeg.ts';
import { identifyViewer, limitUserRate, requireUser } from '../auth/middleware.ts';
import { MAX_PHOTO_BYTES } from './images.ts';
import { downloadParamsSchema, uploadQuerySchema, uploadResponseSchema } from './schemas.ts';
import { assertDownloadable, openPhotoFile, uploadPhoto } from './service.ts';

const UPLOAD_RATE_LIMIT = { name: 'upload', maxCount: 600, windowSeconds: 60 };

export const photoRoutes = createRouter();

photoRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/photos',
    operationId: 'uploadPhoto',
    summary: 'Upload the file of a pushed photo',
    security: BEARER_SECURITY,
    middleware: [
      requireUser,
      limitUserRate(UPLOAD_RATE_LIMIT),
      limitBody(MAX_PHOTO_BYTES),
    ] as const,
    request: { query: uploadQuerySchema, body: { required: true, content: JPEG_CONTENT } },
    responses: {
      200: describeJsonResponse(uploadResponseSchema, 'The file is stored'),
      ...describeErrors(
        'invalid_request',
        'unauthorized',
        'forbidden',
        'not_found',
        'payload_too_large',
        'hash_mismatch',
        'invalid_image',
        'image_too_large',
        'rate_limited',
        'storage_unavailable',
      ),
    },
  }),
  async (c) => {
    const { photoId } = c.req.valid('query');
    const jpeg = new Uint8Array(await c.req.arrayBuffer());
    const remoteKey = await uploadPhoto(c.var.dependencies, c.var.user.id, photoId, jpeg);
    return c.json({ remoteKey }, 200);
  },
);

photoRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/photos/{id}/{variant}',
    operationId: 'downloadPhoto',
    summary: 'Download a photo at 512, 1280 or 2048 px, or as uploaded',
    security: OPTIONAL_BEARER_SECURITY,
    middleware: [identifyViewer] as const,
    request: { params: downloadParamsSchema },
    responses: {
      200: { description: 'The file', content: JPEG_CONTENT },
      304: { description: 'The cached copy may still be shown' },
      ...describeErrors('invalid_request', 'unauthorized', 'not_found', 'storage_unavailable'),
    },
  }),
  async (c) => {
    const { dependencies, viewer } = c.var;
    const { id, variant } = c.req.valid('param');
    await assertDownloadable(dependencies, viewer?.id ?? null, id, variant);

    // A file never changes, but the permission to see it does, so every use is revalidated.
    const cacheHeaders = { 'Cache-Control': 'private, no-cache', ETag: `"${id}-${variant}"` };
    if (c.req.header('If-None-Match')?.includes(cacheHeaders.ETag))
      return c.body(null, 304, cacheHeaders);
    return sendJpeg(c, await openPhotoFile(dependencies, id, variant), cacheHeaders);
  },
);
