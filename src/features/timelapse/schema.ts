import { z } from 'zod';

import { MAX_TIMELAPSE_VISITS } from '@/shared/constants/limits';
import { timelapseStrings } from '@/shared/constants/strings/timelapse';

export const MIN_TIMELAPSE_VISITS = 3;
export const MIN_PHOTO_SECONDS = 0.3;
export const MAX_PHOTO_SECONDS = 2;

const { errors } = timelapseStrings;

export const timelapseOptionsSchema = z.object({
  visitIds: z
    .array(z.string())
    .min(MIN_TIMELAPSE_VISITS, errors.tooFew(MIN_TIMELAPSE_VISITS))
    .max(MAX_TIMELAPSE_VISITS, errors.tooMany(MAX_TIMELAPSE_VISITS)),
  photoSeconds: z.number().min(MIN_PHOTO_SECONDS).max(MAX_PHOTO_SECONDS),
  hasCrossfade: z.boolean(),
  hasDates: z.boolean(),
});

export type TimelapseOptions = z.infer<typeof timelapseOptionsSchema>;

/** Returns the reason why `options` make no timelapse, or `null` if they do. */
export function findOptionsProblem(options: TimelapseOptions): string | null {
  return timelapseOptionsSchema.safeParse(options).error?.issues[0]?.message ?? null;
}
