import { eq } from 'drizzle-orm';

import { commitDraft } from '@/features/visits/core';
import { invites, type RecordWriter, selectLiveTree, type Transaction, type Tree } from '@/lib/db';
import { type Diary, writeRecords } from '@/lib/diary';
import type { Coordinates } from '@/shared/types/geo';

import type { TreeFormValues } from '../schema';
import { getPlaceNameAfterMove } from '../utils/placeName';
import { applyFormChanges, parseTreeForm, type TreeFormEdit } from '../utils/treeFormValues';
import { canEditTree } from '../utils/treePermissions';
import { insertTree } from './insertTree';

async function requireOwnTree(diary: Diary, writer: RecordWriter, treeId: string): Promise<Tree> {
  const tree = await selectLiveTree(writer.tx, treeId);
  if (tree === undefined) {
    throw new Error(`Tree ${treeId} is unknown or deleted`);
  }
  if (!canEditTree(diary.userId, tree)) {
    throw new Error(`User ${diary.userId} is not the owner of tree ${treeId}`);
  }
  return tree;
}

/** Creates the tree and its first visits in one transaction, and returns the tree's id. */
export async function createTreeFromDraft(
  diary: Diary,
  { draftId, values }: { draftId: string; values: TreeFormValues },
): Promise<string> {
  const tree = parseTreeForm(values);
  return writeRecords(diary, async (writer) => {
    const treeId = await insertTree(diary, writer, tree);
    await commitDraft(diary, writer, { draftId, treeId, note: '' });
    return treeId;
  });
}

/** Writes only what the user changed, because a sync can change the tree while its form is open. */
export function updateTree(
  diary: Diary,
  { treeId, ...edit }: TreeFormEdit & { treeId: string },
): Promise<void> {
  return writeRecords(diary, async (writer) => {
    const tree = await requireOwnTree(diary, writer, treeId);
    await writer.update('tree', treeId, parseTreeForm(applyFormChanges(tree, edit)));
  });
}

export function moveTreePin(
  diary: Diary,
  { treeId, location }: { treeId: string; location: Coordinates },
): Promise<void> {
  return writeRecords(diary, async (writer) => {
    const tree = await requireOwnTree(diary, writer, treeId);
    const placeName = getPlaceNameAfterMove(tree.placeName ?? '', tree, location) || null;
    await writer.update('tree', treeId, { lat: location.lat, lng: location.lng, placeName });
  });
}

export function setTreePrivacy(
  diary: Diary,
  { treeId, ...patch }: { treeId: string } & Pick<Tree, 'privacy' | 'exactLocation'>,
): Promise<void> {
  return writeRecords(diary, async (writer) => {
    await requireOwnTree(diary, writer, treeId);
    await writer.update('tree', treeId, patch);
  });
}

export function setReminderInterval(
  diary: Diary,
  { treeId, reminderDays }: { treeId: string } & Pick<Tree, 'reminderDays'>,
): Promise<void> {
  return writeRecords(diary, async (writer) => {
    await requireOwnTree(diary, writer, treeId);
    await writer.update('tree', treeId, { reminderDays });
  });
}

/** Mirrors the server, which revokes them on a deletion, a transfer or a keeper's removal. */
export async function revokeTreeInvites(tx: Transaction, treeId: string): Promise<void> {
  await tx.update(invites).set({ revoked: true }).where(eq(invites.treeId, treeId));
}

/** Marks only the tree row, so that a restore brings back exactly the visits that were live. */
export function deleteTree(diary: Diary, treeId: string): Promise<void> {
  return writeRecords(diary, async (writer) => {
    await requireOwnTree(diary, writer, treeId);
    await writer.update('tree', treeId, { deletedAt: writer.timestamp });
    await revokeTreeInvites(writer.tx, treeId);
  });
}
