import { getRequired } from '../../../collections.ts';
import { insertRows, updateRows } from '../../../db/bulk.ts';
import type { Queryable } from '../../../db/client.ts';
import { memberships, photos, trees, visits } from '../../../db/schema/trees.ts';
import { revokeInvites } from '../../members/revokeInvites.ts';
import { emitWholeTrees } from '../emit.ts';
import type { FeedBatch } from '../feed.ts';
import { getMemberIds } from '../locks.ts';
import { formatMembershipId } from '../records.ts';
import type { TreeRecord, VisitRecord } from '../recordSchemas.ts';
import { toPhotoRow, toTreeRow, toVisitRow } from '../rows.ts';
import type { SyncWrite } from '../write.ts';
import type { PushState } from './state.ts';

function isDeleted(record: TreeRecord | VisitRecord): boolean {
  return record.groups.deletion.deletedAt !== null;
}

function getRecipients(state: PushState, treeId: string): string[] {
  return getMemberIds({ memberships: getRequired(state.membershipsByTreeId, treeId) });
}

/** Includes the members of the tree that the visit left, who get a removal. */
function getVisitRecipients(state: PushState, visitId: string): string[] {
  const treeId = state.visits.getRequired(visitId).groups.parent.treeId;
  const storedTreeId = state.visits.stored.get(visitId)?.groups.parent.treeId ?? treeId;
  const recipients = getRecipients(state, treeId);
  return storedTreeId === treeId
    ? recipients
    : [...recipients, ...getRecipients(state, storedTreeId)];
}

/** A plain INSERT fails when a concurrent push has created the same id, and the write is retried. */
async function writeRows(tx: Queryable, state: PushState): Promise<void> {
  const createdTrees = state.trees.listCreated();
  const ownerMemberships = createdTrees.flatMap(({ id }) =>
    getRequired(state.membershipsByTreeId, id),
  );

  await insertRows(tx, trees, createdTrees.map(toTreeRow));
  await insertRows(tx, memberships, ownerMemberships);
  await updateRows(tx, trees, state.trees.listUpdated().map(toTreeRow));
  await insertRows(tx, visits, state.visits.listCreated().map(toVisitRow));
  await updateRows(tx, visits, state.visits.listUpdated().map(toVisitRow));
  await insertRows(tx, photos, state.photos.listCreated().map(toPhotoRow));
  await updateRows(tx, photos, state.photos.listUpdated().map(toPhotoRow));
}

function emitChangedRecords(feed: FeedBatch, state: PushState): void {
  for (const { id } of state.trees.changed.values()) feed.add(getRecipients(state, id), 'tree', id);
  for (const { id, ownerId } of state.trees.listCreated()) {
    feed.add([ownerId], 'membership', formatMembershipId({ treeId: id, userId: ownerId }));
  }

  for (const visit of state.visits.changed.values()) {
    const recipients = getVisitRecipients(state, visit.id);
    feed.add(recipients, 'visit', visit.id);

    // A visit's deletion or restoration changes who may read its photos.
    const storedVisit = state.visits.stored.get(visit.id);
    if (!storedVisit || isDeleted(storedVisit) === isDeleted(visit)) continue;
    for (const { id } of state.storedPhotosByVisitId.get(visit.id) ?? [])
      feed.add(recipients, 'photo', id);
  }

  for (const { id, visitId } of state.photos.changed.values()) {
    feed.add(getVisitRecipients(state, visitId), 'photo', id);
  }
}

/** Deleting a tree ends its keepers' access and its invites. Restoring it returns the access. */
async function propagateTreeDeletions(write: SyncWrite, state: PushState): Promise<void> {
  const toggledTrees = state.trees
    .listUpdated()
    .filter((tree) => isDeleted(tree) !== isDeleted(getRequired(state.trees.stored, tree.id)));
  if (toggledTrees.length === 0) return;

  const keepersByTreeId = new Map<string, string[]>();
  for (const { id, ownerId } of toggledTrees) {
    const keeperIds = getRecipients(state, id).filter((userId) => userId !== ownerId);
    if (keeperIds.length > 0) keepersByTreeId.set(id, keeperIds);
  }
  await emitWholeTrees(write, keepersByTreeId);

  const deletedTreeIds = toggledTrees.filter(isDeleted).map(({ id }) => id);
  await revokeInvites(write.tx, deletedTreeIds, new Date(state.serverTime));
}

export async function savePushState(write: SyncWrite, state: PushState): Promise<void> {
  await writeRows(write.tx, state);
  emitChangedRecords(write.feed, state);
  await propagateTreeDeletions(write, state);
}
