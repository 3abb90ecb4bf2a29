import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { signInCodes, type UserRow } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { addMilliseconds, MINUTE_MS } from '../../time.ts';
import { computeHmac } from '../../tokens.ts';
import { runSyncWrite } from '../sync/write.ts';
import { findOrCreateUser } from '../users/service.ts';
import { createSession } from './sessions.ts';
import { buildSignInEmail } from './signInEmail.ts';

const CODE_LENGTH = 6;
const CODE_TTL_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const HOUR_SECONDS = 3600;

const CODES_PER_CLIENT = { name: 'codes_per_client', maxCount: 30, windowSeconds: HOUR_SECONDS };
const CODES_PER_EMAIL = { name: 'codes_per_email', maxCount: 5, windowSeconds: HOUR_SECONDS / 4 };
const DAILY_CODES_PER_EMAIL = {
  name: 'daily_codes_per_email',
  maxCount: 20,
  windowSeconds: 24 * HOUR_SECONDS,
};
const ATTEMPTS_PER_CLIENT = {
  name: 'attempts_per_client',
  maxCount: 100,
  windowSeconds: HOUR_SECONDS,
};

interface CodeRequest {
  /** As `emailSchema` normalises it. */
  email: string;
  clientAddress: string;
}

function hashCode({ config }: Dependencies, email: string, code: string): string {
  return computeHmac(config.AUTH_SECRET, `${email}:${code}`);
}

function createCodeExpiredError(): ApiError {
  return new ApiError('code_expired', 'The code has expired or was used up. Request a new one.');
}

/** Emails a new code, which replaces the previous one. The result is the same for any address. */
export async function sendSignInCode(
  dependencies: Dependencies,
  { email, clientAddress }: CodeRequest,
): Promise<void> {
  const { db, clock, mailer, rateLimiter } = dependencies;
  await rateLimiter.consume(CODES_PER_CLIENT, clientAddress);
  await rateLimiter.consume(CODES_PER_EMAIL, email);
  await rateLimiter.consume(DAILY_CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: hashCode(dependencies, email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.now(), CODE_TTL_MINUTES * MINUTE_MS),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  await mailer.send(await buildSignInEmail(email, code, CODE_TTL_MINUTES));
}

/** Exchanges a code for a session, and creates the account at its first sign-in. */
export async function signIn(
  dependencies: Dependencies,
  { email, code, clientAddress }: CodeRequest & { code: string },
): Promise<{ token: string; user: UserRow }> {
  const { db, clock, rateLimiter } = dependencies;
  await rateLimiter.consume(ATTEMPTS_PER_CLIENT, clientAddress);
  const now = clock.now();
  const codeHash = hashCode(dependencies, email, code);

  // One statement checks and counts the attempt, so that concurrent guesses cannot exceed the limit.
  const [storedCode] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning();
  if (!storedCode) throw createCodeExpiredError();
  if (storedCode.codeHash !== codeHash) throw new ApiError('invalid_code', 'The code is wrong.');

  return runSyncWrite(db, async (write) => {
    const [usedCode] = await write.tx
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)))
      .returning();
    if (!usedCode) throw createCodeExpiredError();

    const user = await findOrCreateUser(write, email, now);
    return { token: await createSession(write.tx, user.id, now), user };
  });
}
