import { z } from '@hono/zod-openapi';

import { createTextSchema, idSchema } from '../../http/fieldSchemas.ts';
import { personSchema } from '../users/schemas.ts';

const MAX_REPORT_NOTE_LENGTH = 500;

export const targetSchema = z.object({
  targetType: z.enum(['story', 'visit', 'person']).openapi('ReportTargetType'),
  targetId: idSchema,
});

export const reportSchema = z
  .object({
    ...targetSchema.shape,
    reason: z
      .enum(['spam', 'harassment', 'inappropriate', 'privacy', 'other'])
      .openapi('ReportReason'),
    note: createTextSchema(MAX_REPORT_NOTE_LENGTH).optional(),
  })
  .openapi('Report');

export const blocksSchema = z.object({ people: z.array(personSchema) }).openapi('Blocks');

export type Target = z.infer<typeof targetSchema>;
export type TargetType = Target['targetType'];
export type Report = z.infer<typeof reportSchema>;
export type ReportReason = Report['reason'];
export type Blocks = z.infer<typeof blocksSchema>;
