import { eq } from 'drizzle-orm';

import { syncChanges } from '../../db/schema/sync.ts';
import { visits } from '../../db/schema/trees.ts';
import { signInCodes, users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { queueObjectDeletions } from '../../storage/deletionQueue.ts';
import { purgeTrees, purgeVisits } from '../purge/purgeRecords.ts';
import { getMemberIds, lockUser, lockUserTrees } from '../sync/locks.ts';
import { formatMembershipId } from '../sync/records.ts';
import { runSyncWrite } from '../sync/write.ts';
import { formatAvatarKey } from './avatarLocation.ts';

/**
 * Purges the user's trees, and their visits in other people's trees, at once. Every other table
 * that refers to a user does so with ON DELETE CASCADE.
 */
export function deleteAccount({ db }: Dependencies, userId: string): Promise<void> {
  return runSyncWrite(db, async (write) => {
    const { tx, feed } = write;
    const user = await lockUser(tx, userId, 'update');
    const trees = await lockUserTrees(tx, userId);
    const ownTrees = trees.filter((tree) => tree.ownerId === userId);
    const otherTrees = trees.filter((tree) => tree.ownerId !== userId);

    await purgeTrees(write, userId, ownTrees);
    await purgeVisits(write, otherTrees, eq(visits.authorId, userId));
    for (const tree of otherTrees) {
      feed.add(getMemberIds(tree), 'membership', formatMembershipId({ treeId: tree.id, userId }));
      feed.add(getMemberIds(tree), 'user', userId);
    }

    if (user.avatarId !== null) await queueObjectDeletions(tx, [formatAvatarKey(user.avatarId)]);
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await tx.delete(syncChanges).where(eq(syncChanges.userId, userId));
    await tx.delete(users).where(eq(users.id, userId));
  });
}
