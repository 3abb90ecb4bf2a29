import type { SourceTree, SourceVisit } from '@/features/trees/core';
import { isLivePhotoInVisit, isLiveTree, isLiveVisitInTree, photos, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import type { ArchivedPhoto, ArchivedTree, ArchivedVisit } from '../schema';

export interface MissingRecords {
  trees: SourceTree[];
  visits: SourceVisit[];
  photos: (ArchivedPhoto & { visitId: string })[];
}

interface KnownVisit {
  id: string;
  authorId: string;
  tree: { id: string; createdAt: string };
}

/** The live records by id, and by keys that survive the new ids of an earlier restore. */
interface DiaryIndex {
  treeIds: Map<string, string>;
  /** The trees that are public or someone else's. A restore adds nothing to them. */
  exposedTreeIds: Set<string>;
  /** Also by the `sourceHash` of each photo. */
  visits: Map<string, KnownVisit>;
}

function getTreeKey(tree: Pick<ArchivedTree, 'createdAt' | 'name' | 'lat' | 'lng'>): string {
  return JSON.stringify([tree.createdAt, tree.name, tree.lat, tree.lng]);
}

function getVisitKey(visit: Pick<ArchivedVisit, 'createdAt' | 'takenAt'>): string {
  return JSON.stringify([visit.createdAt, visit.takenAt]);
}

async function buildDiaryIndex({ database, userId }: Diary): Promise<DiaryIndex> {
  const index: DiaryIndex = { treeIds: new Map(), exposedTreeIds: new Set(), visits: new Map() };
  for (const tree of await database.read.select().from(trees).where(isLiveTree)) {
    index.treeIds.set(tree.id, tree.id).set(getTreeKey(tree), tree.id);
    if (tree.privacy === 'public' || tree.ownerId !== userId) {
      index.exposedTreeIds.add(tree.id);
    }
  }
  const visitRows = await database.read
    .select({
      id: visits.id,
      authorId: visits.authorId,
      createdAt: visits.createdAt,
      takenAt: visits.takenAt,
      tree: { id: trees.id, createdAt: trees.createdAt },
      sourceHash: photos.sourceHash,
    })
    .from(trees)
    .innerJoin(visits, isLiveVisitInTree(trees.id))
    .leftJoin(photos, isLivePhotoInVisit(visits.id))
    .where(isLiveTree);
  for (const visit of visitRows) {
    index.visits.set(visit.id, visit).set(getVisitKey(visit), visit);
    if (visit.sourceHash !== null) {
      index.visits.set(visit.sourceHash, visit);
    }
  }
  return index;
}

function findKnownVisit(index: DiaryIndex, visit: ArchivedVisit): KnownVisit | undefined {
  const hashes = visit.photos.map(({ sourceHash }) => sourceHash);
  const keys = [visit.id, ...(hashes.length > 0 ? hashes : [getVisitKey(visit)])];
  return keys.map((key) => index.visits.get(key)).find((known) => known !== undefined);
}

/**
 * A shared photo alone is no match: the user may have imported it into another tree, and the
 * archived name, story and memorial would then be lost.
 */
function findKnownTreeId(index: DiaryIndex, tree: ArchivedTree): string | undefined {
  const editedCopy = tree.visits
    .map((visit) => findKnownVisit(index, visit)?.tree)
    .find((knownTree) => knownTree?.createdAt === tree.createdAt);
  return index.treeIds.get(tree.id) ?? index.treeIds.get(getTreeKey(tree)) ?? editedCopy?.id;
}

/**
 * What is missing from an exposed tree was taken out of it on purpose, perhaps by its author, so it
 * goes into a private copy of the tree.
 */
function selectMissingFromTree(
  index: DiaryIndex,
  userId: string,
  tree: ArchivedTree,
): MissingRecords {
  const knownTreeId = findKnownTreeId(index, tree);
  const isExposed = knownTreeId !== undefined && index.exposedTreeIds.has(knownTreeId);
  const missing: MissingRecords = { trees: [], visits: [], photos: [] };

  function addPhotos(visitPhotos: ArchivedPhoto[], visitId: string): void {
    missing.photos.push(...visitPhotos.map((photo) => ({ ...photo, visitId })));
  }

  function addVisit(visit: ArchivedVisit, visitPhotos: ArchivedPhoto[]): void {
    missing.visits.push({ ...visit, treeId: isExposed ? tree.id : (knownTreeId ?? tree.id) });
    addPhotos(visitPhotos, visit.id);
  }

  for (const visit of tree.visits) {
    const knownVisit = knownTreeId === undefined ? undefined : findKnownVisit(index, visit);
    const newPhotos = visit.photos.filter(({ sourceHash }) => !index.visits.has(sourceHash));
    if (knownVisit === undefined) {
      addVisit(visit, visit.photos);
    } else if (knownVisit.authorId === userId && !index.exposedTreeIds.has(knownVisit.tree.id)) {
      addPhotos(newPhotos, knownVisit.id);
    } else if (newPhotos.length > 0) {
      addVisit(visit, newPhotos);
    }
  }
  if (knownTreeId === undefined || (isExposed && missing.visits.length > 0)) {
    missing.trees.push(tree);
  }
  return missing;
}

/** Returns the records of `archivedTrees` that the diary lacks, in the form `cloneRecords` takes. */
export async function selectMissingRecords(
  diary: Diary,
  archivedTrees: ArchivedTree[],
): Promise<MissingRecords> {
  const index = await buildDiaryIndex(diary);
  const results = archivedTrees.map((tree) => selectMissingFromTree(index, diary.userId, tree));
  return {
    trees: results.flatMap((missing) => missing.trees),
    visits: results.flatMap((missing) => missing.visits),
    photos: results.flatMap((missing) => missing.photos),
  };
}
