import { z } from '@hono/zod-openapi';

import { idSchema } from '../../http/fieldSchemas.ts';

export const PHOTO_VARIANTS = ['thumbnail', 'medium', 'display', 'original'] as const;

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export const uploadQuerySchema = z.object({ photoId: idSchema });

export const uploadResponseSchema = z.object({ remoteKey: z.string() }).openapi('PhotoUpload');

export const downloadParamsSchema = z.object({
  id: idSchema,
  variant: z.enum(PHOTO_VARIANTS).openapi('PhotoVariant'),
});
