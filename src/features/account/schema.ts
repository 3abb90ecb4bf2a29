import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { accountStrings } from '@/shared/constants/strings/account';
import { createTextSchema } from '@/shared/utils/textSchema';

const strings = accountStrings.signIn;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .refine(
      (email) => z.regexes.html5Email.test(email) && /@.+\./.test(email),
      strings.email.invalid,
    ),
});

/** A pasted code often has spaces or a hyphen. */
export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, strings.code.invalid),
});

export const nameFormSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH).min(1, strings.name.required),
});
