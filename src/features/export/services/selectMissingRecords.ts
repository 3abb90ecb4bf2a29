import type { SourceTree, SourceVisit } from '@/features/trees/core';
import { isLiveTree, photos, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import type { ArchivedPhoto, ArchivedTree, ArchivedVisit } from '../schema';
import { isLivePhotoInVisit, isLiveVisitInTree } from './exportedRecords';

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
  /** Also by the `sourceHash` of each photo. */
  visits: Map<string, KnownVisit>;
}

function getTreeKey(tree: Pick<ArchivedTree, 'createdAt' | 'name' | 'lat' | 'lng'>): string {
  return JSON.stringify([tree.createdAt, tree.name, tree.lat, tree.lng]);
}

function getVisitKey(visit: Pick<ArchivedVisit, 'createdAt' | 'takenAt'>): string {
  return JSON.stringify([visit.createdAt, visit.takenAt]);
}

async function buildDiaryIndex({ database }: Diary): Promise<DiaryIndex> {
  const index: DiaryIndex = { treeIds: new Map(), visits: new Map() };
  for (const tree of await database.read.select().from(trees).where(isLiveTree)) {
    index.treeIds.set(tree.id, tree.id).set(getTreeKey(tree), tree.id);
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
    .innerJoin(visits, isLiveVisitInTree)
    .leftJoin(photos, isLivePhotoInVisit)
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

/** Returns the records of `archivedTrees` that the diary lacks, in the form `cloneRecords` takes. */
export async function selectMissingRecords(
  diary: Diary,
  archivedTrees: ArchivedTree[],
): Promise<MissingRecords> {
  const index = await buildDiaryIndex(diary);
  const missing: MissingRecords = { trees: [], visits: [], photos: [] };

  for (const tree of archivedTrees) {
    const knownTreeId = findKnownTreeId(index, tree);
    if (knownTreeId === undefined) {
      missing.trees.push(tree);
    }
    for (const visit of tree.visits) {
      const knownVisit = knownTreeId === undefined ? undefined : findKnownVisit(index, visit);
      if (knownVisit === undefined) {
        missing.visits.push({ ...visit, treeId: knownTreeId ?? tree.id });
        missing.photos.push(...visit.photos.map((photo) => ({ ...photo, visitId: visit.id })));
      } else if (knownVisit.authorId === diary.userId) {
        // Only its author may add photos to a visit.
        const newPhotos = visit.photos.filter(({ sourceHash }) => !index.visits.has(sourceHash));
        missing.photos.push(...newPhotos.map((photo) => ({ ...photo, visitId: knownVisit.id })));
      }
    }
  }
  return missing;
}
