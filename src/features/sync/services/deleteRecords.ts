import { inArray, or } from 'drizzle-orm';

import {
  drafts,
  invites,
  isInList,
  memberships,
  photos,
  reminders,
  type Transaction,
  trees,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';

export interface RecordIds {
  treeIds?: string[];
  visitIds?: string[];
  photoIds?: string[];
}

/** Deletes what the device holds about trees apart from their visits. */
export async function deleteTreeSettings(tx: Transaction, treeIds: string[]): Promise<void> {
  for (const table of [memberships, invites, reminders]) {
    await tx.delete(table).where(isInList(table.treeId, treeIds));
  }
  // An unsaved photo of a tree that is gone can still start a new tree.
  await tx.update(drafts).set({ treeId: null }).where(isInList(drafts.treeId, treeIds));
}

/** Deletes the rows with their children. Returns the files to delete after the commit. */
export async function deleteRows(
  tx: Transaction,
  { treeIds = [], visitIds = [], photoIds = [] }: RecordIds,
): Promise<string[]> {
  const isDeletedVisit = or(isInList(visits.id, visitIds), isInList(visits.treeId, treeIds));
  const deletedVisitIds = tx.select({ id: visits.id }).from(visits).where(isDeletedVisit);
  const deletedPhotos = await tx
    .delete(photos)
    .where(or(isInList(photos.id, photoIds), inArray(photos.visitId, deletedVisitIds)))
    .returning({ localPath: photos.localPath, thumbnailPath: photos.thumbnailPath });
  await tx.delete(visits).where(isDeletedVisit);
  await tx.delete(trees).where(isInList(trees.id, treeIds));
  await deleteTreeSettings(tx, treeIds);
  return deletedPhotos
    .flatMap(({ localPath, thumbnailPath }) => [localPath, thumbnailPath])
    .filter((path) => path !== null);
}

export async function deleteFiles(diary: Diary, paths: string[]): Promise<void> {
  for (const path of paths) {
    await diary.files.delete(path);
  }
}

/** Deletes rows, their children and their files from this device. Nothing is synced. */
export async function deleteRecordsPermanently(diary: Diary, ids: RecordIds): Promise<void> {
  await deleteFiles(diary, await diary.database.write((tx) => deleteRows(tx, ids)));
}
