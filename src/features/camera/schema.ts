import { z } from 'zod';

import { noteSchema } from '@/features/visits/core';

export const revisitFormSchema = z.object({ note: noteSchema });
