import { eq } from 'drizzle-orm';

import { reservePhotoPaths } from '@/features/photos/core';
import { deleteRecordsPermanently } from '@/features/sync/core';
import {
  drafts,
  type Entity,
  type EntityRows,
  type Photo,
  reminders,
  selectPhotos,
  selectRows,
  storeRows,
  type Transaction,
  type Tree,
  trees,
  visits,
} from '@/lib/db';
import { deleteDiary, type Diary } from '@/lib/diary';

type StoredFiles = Pick<Photo, 'id' | 'localPath' | 'thumbnailPath'>;

/** Copies to the same relative paths. A file that is already missing must not stop the others. */
async function copyFiles(source: Diary, target: Diary, files: StoredFiles[]): Promise<void> {
  for (const { id, localPath, thumbnailPath } of files) {
    reservePhotoPaths(target, id);
    for (const path of [localPath, thumbnailPath]) {
      if (path !== null && (await source.files.getByteCount(path)) !== null) {
        await target.files.copyFrom(source.files.getUri(path), path);
      }
    }
  }
}

/** Copies the unsaved photos. With `shouldKeepTrees` false, each one starts a new tree. */
export async function copyDrafts(
  source: Diary,
  target: Diary,
  shouldKeepTrees: boolean,
): Promise<void> {
  for (const draft of await source.database.read.select().from(drafts)) {
    await copyFiles(
      source,
      target,
      draft.photos.map((photo) => photo.file),
    );
    const copy = { ...draft, treeId: shouldKeepTrees ? draft.treeId : null };
    await target.database.write((tx) => tx.insert(drafts).values(copy).onConflictDoNothing());
  }
}

/** An interrupted merge may have inserted some of the rows already. */
async function insertMissingRows<E extends Entity>(
  tx: Transaction,
  entity: E,
  rows: EntityRows[E][],
): Promise<void> {
  const existingRows = await selectRows(
    tx,
    entity,
    rows.map((row) => row.id),
  );
  const existingIds = new Set(existingRows.map((row) => row.id));
  const missingRows = rows.filter((row) => !existingIds.has(row.id));
  await storeRows(tx, entity, missingRows, 'insert');
}

/** A guest's rows were never pushed, so they arrive with every group pending. */
async function copyTree(guest: Diary, target: Diary, tree: Tree): Promise<void> {
  const { read } = guest.database;
  const visitRows = await read.select().from(visits).where(eq(visits.treeId, tree.id));
  const reminderRows = await read.select().from(reminders).where(eq(reminders.treeId, tree.id));
  const photoRows = await selectPhotos(read, eq(trees.id, tree.id));

  await copyFiles(guest, target, photoRows);
  const authoredRows = visitRows.map((visit) => ({
    ...visit,
    authorId: target.userId,
    deletedBy: visit.deletedAt === null ? null : target.userId,
  }));
  await target.database.write(async (tx) => {
    await insertMissingRows(tx, 'tree', [{ ...tree, ownerId: target.userId }]);
    await insertMissingRows(tx, 'visit', authoredRows);
    await insertMissingRows(tx, 'photo', photoRows);
    for (const reminder of reminderRows) {
      await tx.insert(reminders).values(reminder).onConflictDoNothing();
    }
  });
}

/**
 * Moves the guest diary into `target`, keeping the ids. It moves one tree at a time, so it needs
 * little free space, and a second run continues an interrupted one.
 */
export async function mergeGuestDiary(guest: Diary, target: Diary): Promise<void> {
  await copyDrafts(guest, target, true);
  await guest.database.write((tx) => tx.delete(drafts));
  for (const tree of await guest.database.read.select().from(trees)) {
    await copyTree(guest, target, tree);
    await deleteRecordsPermanently(guest, { treeIds: [tree.id] });
  }
  await deleteDiary(guest);
}
