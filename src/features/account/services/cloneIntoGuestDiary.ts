import { and, eq, isNull } from 'drizzle-orm';

import { copyPhotoFiles, filterStoredPhotos } from '@/features/sync/core';
import { cloneRecords, type SourceVisit } from '@/features/trees/core';
import {
  isLiveTree,
  isLiveVisitInTree,
  type Photo,
  photos,
  selectPhotos,
  type Tree,
  trees,
  users,
  visits,
} from '@/lib/db';
import { type Diary, GUEST_USER_ID, openDiary } from '@/lib/diary';

import { copyDrafts } from './mergeGuestDiary';

interface TreeContent {
  tree: Tree;
  visits: SourceVisit[];
  photos: Photo[];
}

/** Includes the photos of detached trees. */
export function listLivePhotos(diary: Diary, treeId?: string): Promise<Photo[]> {
  const isLive = and(isNull(trees.deletedAt), isNull(visits.deletedAt), isNull(photos.deletedAt));
  const isInTree = treeId === undefined ? undefined : eq(trees.id, treeId);
  return selectPhotos(diary.database.read, and(isLive, isInTree));
}

async function readTreeContent(diary: Diary, tree: Tree): Promise<TreeContent> {
  const visitRows = await diary.database.read
    .select({ visit: visits, authorName: users.displayName })
    .from(visits)
    .leftJoin(users, eq(users.id, visits.authorId))
    .where(isLiveVisitInTree(tree.id));
  return {
    tree,
    visits: visitRows.map(({ visit, authorName }) => ({
      ...visit,
      authorName: visit.authorId === diary.userId ? null : authorName,
    })),
    photos: await filterStoredPhotos(diary, await listLivePhotos(diary, tree.id)),
  };
}

/** A clone's note may end with its author's name. */
function containsContent(clone: TreeContent, source: TreeContent): boolean {
  const hashes = new Set(clone.photos.map(({ sourceHash }) => sourceHash));
  return (
    source.photos.every(({ sourceHash }) => hashes.has(sourceHash)) &&
    source.visits.every(({ takenAt, note }) =>
      clone.visits.some((visit) => visit.takenAt === takenAt && visit.note.startsWith(note)),
    )
  );
}

/** An earlier attempt may have cloned the tree. If it has changed since, it is cloned again. */
async function isCloned(guest: Diary, source: TreeContent): Promise<boolean> {
  const { createdAt, searchText } = source.tree;
  const hasSameText = and(eq(trees.createdAt, createdAt), eq(trees.searchText, searchText));
  const candidates = await guest.database.read
    .select()
    .from(trees)
    .where(and(isLiveTree, hasSameText));
  for (const tree of candidates) {
    if (containsContent(await readTreeContent(guest, tree), source)) {
      return true;
    }
  }
  return false;
}

/** Copies what the device holds of `diary`, which stays as it is. A second run continues the first. */
export async function cloneIntoGuestDiary(diary: Diary): Promise<void> {
  const guest = await openDiary(diary.platform, GUEST_USER_ID);
  const treeRows = await diary.database.read.select().from(trees).where(isNull(trees.deletedAt));
  for (const tree of treeRows) {
    const content = await readTreeContent(diary, tree);
    if (!(await isCloned(guest, content))) {
      await cloneRecords(guest, {
        trees: [tree],
        visits: content.visits,
        photos: content.photos,
        storeFiles: (photo, newPhotoId) => copyPhotoFiles(diary, photo, guest, newPhotoId),
      });
    }
  }
  await copyDrafts(diary, guest, false);
}
