import { and, inArray, type SQL } from 'drizzle-orm';

import { insertRows, matchAny } from '../../db/bulk.ts';
import type { Queryable } from '../../db/client.ts';
import { purgedIds } from '../../db/schema/sync.ts';
import { photos, trees, visits } from '../../db/schema/trees.ts';
import { queueObjectDeletions } from '../../storage/deletionQueue.ts';
import { listObjectKeys } from '../photos/keys.ts';
import { emitVisits, emitWholeTrees, type Recipients } from '../sync/emit.ts';
import { getMemberIds, type LockedTree } from '../sync/locks.ts';
import type { WritableEntity } from '../sync/recordSchemas.ts';
import type { SyncWrite } from '../sync/write.ts';

// Each purge deletes rows for good, leaves a tombstone for every id, queues the files' deletion
// and notifies the members.

function getRecipients(lockedTrees: LockedTree[]): Recipients {
  return new Map(lockedTrees.map((tree) => [tree.id, getMemberIds(tree)]));
}

function insertTombstones(
  tx: Queryable,
  entity: WritableEntity,
  rows: { id: string }[],
  treeOwnerId: string | null,
): Promise<void> {
  return insertRows(
    tx,
    purgedIds,
    rows.map(({ id }) => ({ id, entity, treeOwnerId })),
  );
}

function matchVisitPhotos(tx: Queryable, visitCondition: SQL | undefined): SQL {
  return inArray(photos.visitId, tx.select({ id: visits.id }).from(visits).where(visitCondition));
}

async function deletePhotos(
  tx: Queryable,
  condition: SQL | undefined,
  treeOwnerId: string | null,
): Promise<string[]> {
  const rows = await tx.delete(photos).where(condition).returning({ id: photos.id });
  const photoIds = rows.map(({ id }) => id);
  await insertTombstones(tx, 'photo', rows, treeOwnerId);
  // Also without a remoteKey: an interrupted upload can have stored files.
  await queueObjectDeletions(tx, photoIds.flatMap(listObjectKeys));
  return photoIds;
}

async function deleteVisits(
  tx: Queryable,
  condition: SQL | undefined,
  treeOwnerId: string | null,
): Promise<void> {
  await deletePhotos(tx, matchVisitPhotos(tx, condition), treeOwnerId);
  const rows = await tx.delete(visits).where(condition).returning({ id: visits.id });
  await insertTombstones(tx, 'visit', rows, treeOwnerId);
}

/** Purges the photos of `tree` that match `condition`. */
export async function purgePhotos(
  { tx, feed }: SyncWrite,
  tree: LockedTree,
  condition: SQL,
): Promise<void> {
  const isInTree = matchVisitPhotos(tx, matchAny(visits.treeId, [tree.id]));
  for (const photoId of await deletePhotos(tx, and(isInTree, condition), null)) {
    feed.add(getMemberIds(tree), 'photo', photoId);
  }
}

/** Purges the visits of `lockedTrees` that match `condition`, with their photos. */
export async function purgeVisits(
  write: SyncWrite,
  lockedTrees: LockedTree[],
  condition: SQL,
): Promise<void> {
  const recipients = getRecipients(lockedTrees);
  const isPurged = and(matchAny(visits.treeId, [...recipients.keys()]), condition);
  await emitVisits(write, recipients, isPurged);
  await deleteVisits(write.tx, isPurged, null);
}

/** Purges `lockedTrees`, which all belong to `ownerId`, with everything in them. */
export async function purgeTrees(
  write: SyncWrite,
  ownerId: string,
  lockedTrees: LockedTree[],
): Promise<void> {
  const treeIds = lockedTrees.map(({ id }) => id);
  await emitWholeTrees(write, getRecipients(lockedTrees));
  await deleteVisits(write.tx, matchAny(visits.treeId, treeIds), ownerId);
  await write.tx.delete(trees).where(matchAny(trees.id, treeIds));
  await insertTombstones(write.tx, 'tree', lockedTrees, ownerId);
}
