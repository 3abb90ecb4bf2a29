import { z } from '@hono/zod-openapi';

import { storySummarySchema } from '../stories/schemas.ts';
import { personSchema } from '../users/schemas.ts';

export const followsSchema = z
  .object({ stories: z.array(storySummarySchema), people: z.array(personSchema) })
  .openapi('Follows');

export type Follows = z.infer<typeof followsSchema>;
