import { and, desc, eq, inArray } from 'drizzle-orm';

import { runTransaction } from '../../db/client.ts';
import { blocks, userFollows } from '../../db/schema/social.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { PERSON_COLUMNS, toPerson } from '../users/schemas.ts';
import type { Blocks } from './schemas.ts';

/** Hides the two people's public content from each other and ends their follows of each other. */
export async function blockPerson(
  { db, clock }: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) throw new ApiError('invalid_request', 'id: must be another person');

  await runTransaction(db, async (tx) => {
    const [person] = await tx
      .select(PERSON_COLUMNS)
      .from(users)
      .where(eq(users.id, blockedId))
      .for('key share');
    if (!person) throw new ApiError('not_found', 'No such person.');

    await tx
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onConflictDoNothing();
    const bothIds = [blockerId, blockedId];
    await tx
      .delete(userFollows)
      .where(and(inArray(userFollows.followerId, bothIds), inArray(userFollows.targetId, bothIds)));
  });
}

export async function unblockPerson(
  { db }: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function listBlockedPeople({ db }: Dependencies, blockerId: string): Promise<Blocks> {
  const people = await db
    .select(PERSON_COLUMNS)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
  return { people: people.map(toPerson) };
}
