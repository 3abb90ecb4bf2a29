import { z } from '@hono/zod-openapi';

import { users, type UserRow } from '../../db/schema/users.ts';
import { idSchema, instantSchema, nameSchema } from '../../http/fieldSchemas.ts';
import { formatAvatarUrl } from './avatarLocation.ts';

/** What other people see of a user. */
export const personSchema = z
  .object({
    id: idSchema,
    displayName: z.string().nullable().openapi({ description: 'Null until the user sets it.' }),
    avatarUrl: z.string().nullable().openapi({ description: "Relative to the API's address." }),
  })
  .openapi('Person');

export const accountSchema = z
  .object({ ...personSchema.shape, email: z.string(), createdAt: instantSchema })
  .openapi('Account');

export const profileUpdateSchema = z
  .object({ displayName: nameSchema.trim() })
  .openapi('ProfileUpdate');

export const avatarParamsSchema = z.object({ avatarId: idSchema });

export type Person = z.infer<typeof personSchema>;

export const PERSON_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  avatarId: users.avatarId,
};

export function toPerson({
  id,
  displayName,
  avatarId,
}: Pick<UserRow, keyof typeof PERSON_COLUMNS>): Person {
  return { id, displayName, avatarUrl: formatAvatarUrl(avatarId) };
}

export function toAccount(user: UserRow): z.infer<typeof accountSchema> {
  return { ...toPerson(user), email: user.email, createdAt: user.createdAt.toISOString() };
}
