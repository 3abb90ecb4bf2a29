import { z } from 'zod';

import { storyStrings } from '@/shared/constants/strings/stories';
import { createTextSchema } from '@/shared/utils/textSchema';

export const MAX_REPORT_NOTE_LENGTH = 500;
export const REPORT_REASONS = ['inappropriate', 'harassment', 'privacy', 'spam', 'other'] as const;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, storyStrings.moderation.reasonRequired),
  note: createTextSchema(MAX_REPORT_NOTE_LENGTH),
});
