import { z } from '@hono/zod-openapi';

import type { UserRow } from '../../db/schema/users.ts';
import { idSchema, instantSchema, nameSchema } from '../../http/fieldSchemas.ts';
import { formatAvatarUrl } from './avatarLocation.ts';

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string().nullable().openapi({ description: 'Null until the user sets it.' }),
    avatarUrl: z.string().nullable().openapi({ description: "Relative to the API's address." }),
    createdAt: instantSchema,
  })
  .openapi('Account');

export const profileUpdateSchema = z
  .object({ displayName: nameSchema.trim() })
  .openapi('ProfileUpdate');

export const avatarParamsSchema = z.object({ avatarId: idSchema });

export function toAccount(user: UserRow): z.infer<typeof accountSchema> {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    avatarUrl: formatAvatarUrl(user.avatarId),
    createdAt: user.createdAt.toISOString(),
  };
}
