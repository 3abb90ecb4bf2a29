import { z } from '@hono/zod-openapi';

import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';

export const treeParamsSchema = z.object({ treeId: idSchema });

export const memberParamsSchema = z.object({ treeId: idSchema, userId: idSchema });

export const transferSchema = z.object({ userId: idSchema }).openapi('OwnershipTransfer');

export const optOutSchema = z
  .object({ isHiddenFromPublic: z.boolean() })
  .openapi('MembershipUpdate');

const formerMembershipSchema = z
  .object({
    treeId: idSchema,
    treeName: z
      .string()
      .nullable()
      .openapi({ description: 'Null unless the tree is a public story.' }),
    endedAt: instantSchema,
    visitCount: z.int(),
    isHiddenFromPublic: z.boolean(),
  })
  .openapi('FormerMembership');

export const formerMembershipsSchema = z
  .object({ memberships: z.array(formerMembershipSchema) })
  .openapi('FormerMemberships');

export type FormerMemberships = z.infer<typeof formerMembershipsSchema>;
