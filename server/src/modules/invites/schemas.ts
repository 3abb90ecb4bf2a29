import { z } from '@hono/zod-openapi';

import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { personSchema } from '../users/schemas.ts';

const inviteFields = { id: idSchema, createdAt: instantSchema, expiresAt: instantSchema };

export const inviteRequestSchema = z.object({ treeId: idSchema }).openapi('InviteRequest');

export const createdInviteSchema = z
  .object({ ...inviteFields, token: z.string(), url: z.string() })
  .openapi('CreatedInvite');

export const inviteListSchema = z
  .object({ invites: z.array(z.object(inviteFields).openapi('Invite')) })
  .openapi('InviteList');

export const revokeQuerySchema = z.object({ inviteId: idSchema });

export const tokenParamsSchema = z.object({ token: z.string() });

/** An allowlist: whoever holds the link sees this much, and no location. */
export const invitePreviewSchema = z
  .object({
    treeId: idSchema,
    name: z.string(),
    species: z.string().nullable(),
    isMemorial: z.boolean(),
    isPublic: z.boolean(),
    owner: personSchema,
    coverUrl: z.string().nullable().openapi({ description: "Relative to the API's address." }),
    expiresAt: instantSchema,
    isMember: z.boolean(),
  })
  .openapi('InvitePreview');

export const acceptRequestSchema = z
  .object({ isHiddenFromPublic: z.boolean().optional() })
  .openapi('InviteAcceptRequest');

export const acceptanceSchema = z
  .object({ treeId: idSchema, wasAlreadyMember: z.boolean() })
  .openapi('InviteAcceptance');

export type CreatedInvite = z.infer<typeof createdInviteSchema>;
export type InviteList = z.infer<typeof inviteListSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type InviteAcceptance = z.infer<typeof acceptanceSchema>;
