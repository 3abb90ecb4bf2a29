import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/shared/constants/limits';
import { createTextSchema } from '@/shared/utils/textSchema';

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const visitFormSchema = z.object({
  takenAtLocal: z.iso.datetime({ local: true, precision: 0 }),
  isDateEstimated: z.boolean(),
  note: noteSchema,
});

export type VisitFormValues = z.infer<typeof visitFormSchema>;
