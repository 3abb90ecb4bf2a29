import { z } from '@hono/zod-openapi';

import { idSchema } from '../../http/fieldSchemas.ts';

export const treeParamsSchema = z.object({ treeId: idSchema });

export const memberParamsSchema = z.object({ treeId: idSchema, userId: idSchema });

export const transferSchema = z.object({ userId: idSchema }).openapi('OwnershipTransfer');

export const optOutSchema = z
  .object({ isHiddenFromPublic: z.boolean() })
  .openapi('MembershipUpdate');
