import { and, eq, isNotNull, isNull, notExists, or } from 'drizzle-orm';

import {
  type Entity,
  isInList,
  pendingRemovals,
  photos,
  storeRows,
  type Transaction,
  type Tree,
  trees,
  type Visit,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { deleteRows, deleteTreeSettings } from './deleteRecords';
import { recreateRestoredPhotos } from './recreatePhotos';

const UNSYNCED = { pendingGroups: null, isOnServer: false };

interface RemovedVisit {
  visit: Visit;
  tree: Tree | null;
  isPurged: boolean;
  hasLocalOnlyPhoto: boolean;
}

/** The server never received, or refused, the row's latest state. */
function isUnacknowledged(row: Tree | Visit): boolean {
  return row.pendingGroups !== null || !row.isOnServer;
}

/** The user's own visits outlive a removal, except those that the user deleted. */
function shouldKeepVisit(removed: RemovedVisit, userId: string): boolean {
  const { visit, tree, isPurged, hasLocalOnlyPhoto } = removed;
  if (visit.authorId !== userId || tree === null) {
    return false;
  }
  const isOwnTree = tree.ownerId === userId;
  if (isPurged && isOwnTree && tree.deletedAt !== null) {
    return false;
  }
  if (visit.deletedAt !== null) {
    return visit.deletedBy !== null && visit.deletedBy !== userId;
  }
  const wasDeletedOnAnotherDevice = isPurged && isOwnTree;
  const hasLocalContent = hasLocalOnlyPhoto || isUnacknowledged(visit) || isUnacknowledged(tree);
  return !wasDeletedOnAnotherDevice || hasLocalContent;
}

/** Moves visits whose tree remains in the diary into a hidden copy of that tree. */
async function moveToDetachedCopy(tx: Transaction, visitId: string, tree: Tree): Promise<void> {
  const id = `detached-${tree.id}`;
  const copy = { ...tree, ...UNSYNCED, id, isDetached: true, deletedAt: null };
  await storeRows(tx, 'tree', [copy], 'replace');
  await tx.update(visits).set({ treeId: id }).where(eq(visits.id, visitId));
}

/**
 * Applies the removals of a complete pull, when a visit's final tree is known. Trees that still
 * hold the user's own visits stay as detached trees. Returns the files to delete after the commit.
 */
export async function applyRemovals(tx: Transaction, diary: Diary): Promise<string[]> {
  const removals = await tx.delete(pendingRemovals).returning();
  if (removals.length === 0) {
    return [];
  }
  const getIds = (entity: Entity): string[] =>
    removals.filter((removal) => removal.entity === entity).map((removal) => removal.id);
  const purgedIds = new Set(removals.filter(({ isPurged }) => isPurged).map(({ id }) => id));
  const treeIds = getIds('tree');

  const localOnlyPhotos = await tx
    .select({ id: photos.id, visitId: photos.visitId })
    .from(photos)
    .where(and(isNull(photos.remoteKey), isNotNull(photos.localPath), isNull(photos.deletedAt)));
  const localOnlyVisitIds = new Set(localOnlyPhotos.map((photo) => photo.visitId));
  const removedVisits = await tx
    .select({ visit: visits, tree: trees })
    .from(visits)
    .leftJoin(trees, eq(trees.id, visits.treeId))
    .where(or(isInList(visits.id, getIds('visit')), isInList(visits.treeId, treeIds)));

  const keptVisitIds: string[] = [];
  const deletedVisitIds: string[] = [];
  for (const { visit, tree } of removedVisits) {
    const isPurged = purgedIds.has(visit.id) || purgedIds.has(visit.treeId);
    const hasLocalOnlyPhoto = localOnlyVisitIds.has(visit.id);
    if (!shouldKeepVisit({ visit, tree, isPurged, hasLocalOnlyPhoto }, diary.userId)) {
      deletedVisitIds.push(visit.id);
      continue;
    }
    keptVisitIds.push(visit.id);
    if (tree !== null && !tree.isDetached && !treeIds.includes(tree.id)) {
      await moveToDetachedCopy(tx, visit.id, tree);
    }
  }

  await tx
    .update(visits)
    .set({ ...UNSYNCED, deletedAt: null, deletedBy: null })
    .where(isInList(visits.id, keptVisitIds));
  const keptPhotos = await tx
    .update(photos)
    .set(UNSYNCED)
    .where(isInList(photos.visitId, keptVisitIds))
    .returning({ id: photos.id });
  await tx
    .update(trees)
    .set({ ...UNSYNCED, isDetached: true, deletedAt: null })
    .where(isInList(trees.id, treeIds));
  await deleteTreeSettings(tx, treeIds);

  await recreateRestoredPhotos(
    tx,
    diary,
    getIds('photo').filter((id) => purgedIds.has(id)),
  );
  const keptPhotoIds = new Set([...keptPhotos, ...localOnlyPhotos].map((photo) => photo.id));
  const photoIds = getIds('photo').filter((id) => !keptPhotoIds.has(id));
  const unusedPaths = await deleteRows(tx, { visitIds: deletedVisitIds, photoIds });

  const treeVisits = tx.select({ id: visits.id }).from(visits).where(eq(visits.treeId, trees.id));
  await tx.delete(trees).where(and(eq(trees.isDetached, true), notExists(treeVisits)));
  return unusedPaths;
}
