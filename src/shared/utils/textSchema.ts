import { z } from 'zod';

import { commonStrings } from '../constants/strings/common';
import { formatNumber } from './formatNumber';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trimmed text of at most `maxLength` code points. With `requiredMessage` it cannot be empty. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      commonStrings.textTooLong(formatNumber(maxLength)),
    );
  return requiredMessage === undefined ? schema : schema.min(1, requiredMessage);
}
