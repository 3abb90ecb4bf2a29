import { z } from 'zod';

/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Typed text of at most `maxLength` code points, trimmed, without what the server cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use ${maxLength.toLocaleString()} characters or fewer.`,
    );
}
