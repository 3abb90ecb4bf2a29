import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { users, type UserRow } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { queueObjectDeletions } from '../../storage/deletionQueue.ts';
import type { StoredObject } from '../../storage/objectStore.ts';
import { renderAvatar } from '../photos/images.ts';
import { getMemberIds, lockUser, lockUserTrees } from '../sync/locks.ts';
import { runSyncWrite, type SyncWrite } from '../sync/write.ts';
import { formatAvatarKey } from './avatarLocation.ts';

type ProfileChanges = Pick<UserRow, 'displayName'> | Pick<UserRow, 'avatarId'>;

export async function findOrCreateUser(
  { tx, feed }: SyncWrite,
  email: string,
  now: Date,
): Promise<UserRow> {
  const [existingUser] = await tx.select().from(users).where(eq(users.email, email)).for('share');
  if (existingUser) return existingUser;

  const user = { id: randomUUID(), email, displayName: null, avatarId: null, createdAt: now };
  await tx.insert(users).values(user);
  feed.add([user.id], 'user', user.id);
  return user;
}

/** Updates the user, and sends the new record to everyone who shares a tree with them. */
export function updateProfile(
  { db }: Dependencies,
  userId: string,
  changes: ProfileChanges,
): Promise<UserRow> {
  return runSyncWrite(db, async ({ tx, feed }) => {
    const user = await lockUser(tx, userId, 'update');
    const trees = await lockUserTrees(tx, userId);

    await tx.update(users).set(changes).where(eq(users.id, userId));
    if ('avatarId' in changes && user.avatarId !== null) {
      await queueObjectDeletions(tx, [formatAvatarKey(user.avatarId)]);
    }
    feed.add([userId, ...trees.flatMap(getMemberIds)], 'user', userId);
    return { ...user, ...changes };
  });
}

export async function uploadAvatar(
  dependencies: Dependencies,
  userId: string,
  jpeg: Uint8Array,
): Promise<UserRow> {
  const avatarId = randomUUID();
  await dependencies.objectStore.put(formatAvatarKey(avatarId), await renderAvatar(jpeg));
  return updateProfile(dependencies, userId, { avatarId });
}

/** The row decides, because the file of a replaced avatar waits for the deletion job. */
export async function openAvatar(
  { db, objectStore }: Dependencies,
  avatarId: string,
): Promise<StoredObject> {
  const isInUse = (await db.$count(users, eq(users.avatarId, avatarId))) > 0;
  const object = isInUse ? await objectStore.get(formatAvatarKey(avatarId)) : null;
  if (!object) throw new ApiError('not_found', 'No such avatar.');
  return object;
}
