import { and, count, eq, isNull } from 'drizzle-orm';

import { cloneRecords } from '@/features/trees/core';
import { type Photo, photos, selectPhotos, type Tree, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { syncStrings } from '@/shared/constants/strings/sync';
import { UserFacingError } from '@/shared/utils/errors';

import { copyPhotoFiles, filterStoredPhotos } from './copyPhotoFiles';
import { deleteFiles, deleteRecordsPermanently, deleteRows } from './deleteRecords';
import { downloadMissingOriginals } from './downloadMissingOriginals';

/** A tree that the user can no longer write to, with the user's own visits of it. */
export interface DetachedTree {
  tree: Tree;
  visitCount: number;
}

export function listDetachedTrees(diary: Diary): Promise<DetachedTree[]> {
  return diary.database.read
    .select({ tree: trees, visitCount: count() })
    .from(trees)
    .innerJoin(visits, eq(visits.treeId, trees.id))
    .where(eq(trees.isDetached, true))
    .groupBy(trees.id);
}

function listPhotosToKeep({ database }: Diary, treeId: string): Promise<Photo[]> {
  return selectPhotos(database.read, and(eq(trees.id, treeId), isNull(photos.deletedAt)));
}

/** Rejects, and changes nothing, if access to the tree has returned in the meantime. */
async function getDetachedTree(diary: Diary, treeId: string): Promise<Tree> {
  const isDetachedTree = and(eq(trees.id, treeId), eq(trees.isDetached, true));
  const tree = await diary.database.read.select().from(trees).where(isDetachedTree).get();
  if (tree === undefined) {
    throw new UserFacingError(syncStrings.treeRegained);
  }
  return tree;
}

/** "Keep as my own tree". Returns the id of the new tree. */
export async function keepDetachedTree(diary: Diary, treeId: string): Promise<string> {
  const download = await downloadMissingOriginals(diary, await listPhotosToKeep(diary, treeId));
  if (download.isInterrupted) {
    throw new UserFacingError(syncStrings.photosNotDownloaded(download.missingCount));
  }

  let unusedPaths: string[] = [];
  const newIds = await cloneRecords(diary, {
    trees: [await getDetachedTree(diary, treeId)],
    visits: await diary.database.read.select().from(visits).where(eq(visits.treeId, treeId)),
    // A photo that is still missing no longer exists on the server either.
    photos: await filterStoredPhotos(diary, await listPhotosToKeep(diary, treeId)),
    storeFiles: (photo, newPhotoId) => copyPhotoFiles(diary, photo, diary, newPhotoId),
    async writeMore({ tx }) {
      const isStillDetached = and(eq(trees.id, treeId), eq(trees.isDetached, true));
      const rows = await tx.select({ id: trees.id }).from(trees).where(isStillDetached);
      unusedPaths = await deleteRows(tx, { treeIds: rows.map(({ id }) => id) });
    },
  });
  await deleteFiles(diary, unusedPaths);
  return newIds.get(treeId) ?? treeId;
}

export async function discardDetachedTree(diary: Diary, treeId: string): Promise<void> {
  const tree = await getDetachedTree(diary, treeId);
  await deleteRecordsPermanently(diary, { treeIds: [tree.id] });
}
