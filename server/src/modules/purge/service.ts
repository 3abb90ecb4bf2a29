import { eq, lte } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/client.ts';
import { invites } from '../../db/schema/invites.ts';
import { rateLimits } from '../../db/schema/operations.ts';
import { photos, trees, visits } from '../../db/schema/trees.ts';
import { sessions, signInCodes } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteQueuedObjects } from '../../storage/deletionQueue.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';
import { lockTrees } from '../sync/locks.ts';
import { runSyncWrite } from '../sync/write.ts';
import { purgePhotos, purgeTrees, purgeVisits } from './purgeRecords.ts';

const RETENTION_DAYS = 30;

async function findTreesWithExpiredDeletions(db: Database, cutoff: Date): Promise<string[]> {
  const rows = await union(
    db.select({ id: trees.id }).from(trees).where(lte(trees.deletionReceivedAt, cutoff)),
    db.select({ id: visits.treeId }).from(visits).where(lte(visits.deletionReceivedAt, cutoff)),
    db
      .select({ id: visits.treeId })
      .from(photos)
      .innerJoin(visits, eq(visits.id, photos.visitId))
      .where(lte(photos.deletionReceivedAt, cutoff)),
  );
  return rows.map(({ id }) => id);
}

/** Checks the cutoff again under the tree's lock, since a device may just have restored a record. */
function purgeExpiredDeletions(db: Database, treeId: string, cutoff: Date): Promise<void> {
  return runSyncWrite(db, async (write) => {
    const [tree] = await lockTrees(write.tx, eq(trees.id, treeId));
    if (!tree) return;
    if (tree.deletionReceivedAt !== null && tree.deletionReceivedAt <= cutoff.toISOString()) {
      return purgeTrees(write, tree.ownerId, [tree]);
    }
    await purgeVisits(write, [tree], lte(visits.deletionReceivedAt, cutoff));
    await purgePhotos(write, tree, lte(photos.deletionReceivedAt, cutoff));
  });
}

/** Purges what was deleted RETENTION_DAYS ago with its files, and every expired credential. */
export async function runPurge(dependencies: Dependencies): Promise<void> {
  const { db, clock, logger } = dependencies;
  const now = clock.now();
  const cutoff = addMilliseconds(now, -RETENTION_DAYS * DAY_MS);

  const treeIds = await findTreesWithExpiredDeletions(db, cutoff);
  for (const treeId of treeIds) await purgeExpiredDeletions(db, treeId, cutoff);

  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db.delete(invites).where(lte(invites.expiresAt, now));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));

  await deleteQueuedObjects(dependencies);
  logger.info({ affectedTreeCount: treeIds.length }, 'purge finished');
}
