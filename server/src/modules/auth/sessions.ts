import { eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { prepareOnce } from '../../db/prepareOnce.ts';
import { sessions, users, type UserRow } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';
import { generateToken, hashToken } from '../../tokens.ts';

/** Counted from the last use. A memorial may be visited only once a year. */
export const SESSION_TTL_MS = 400 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

const getSessionQuery = prepareOnce((db) =>
  db
    .select({ user: users, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session'),
);

/** Returns the token, which the server never stores. */
export async function createSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(now, SESSION_TTL_MS);
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

/** Returns the user of a live session and extends the session, or returns null. */
export async function findSessionUser(
  { db, clock }: Dependencies,
  token: string,
): Promise<UserRow | null> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const [session] = await getSessionQuery(db).execute({ tokenHash });
  if (!session || session.expiresAt <= now) return null;

  const expiresAt = addMilliseconds(now, SESSION_TTL_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return session.user;
}

export async function deleteSession({ db }: Dependencies, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
