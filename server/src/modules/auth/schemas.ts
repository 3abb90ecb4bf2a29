import { z } from '@hono/zod-openapi';

import { accountSchema } from '../users/schemas.ts';

const MAX_EMAIL_LENGTH = 254;

/** Accepts what browsers accept in an email field, after trimming and lowercasing. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine(
    (email) => z.regexes.html5Email.test(email) && /@.+\./.test(email),
    'must be an email address',
  )
  .openapi({ format: 'email' });

/** Ignores spaces and hyphens, which a pasted code often has. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), 'must have 6 digits');

export const codeRequestSchema = z.object({ email: emailSchema }).openapi('SignInCodeRequest');

export const sessionRequestSchema = z
  .object({ email: emailSchema, code: signInCodeSchema })
  .openapi('SessionRequest');

export const sessionSchema = z
  .object({ token: z.string(), user: accountSchema })
  .openapi('Session');
