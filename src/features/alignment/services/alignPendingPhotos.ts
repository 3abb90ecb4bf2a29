import { inArray } from 'drizzle-orm';

import { listVisitCovers, type VisitCover } from '@/features/visits/core';
import { photos, type RecordWriter, selectRows } from '@/lib/db';
import { type Diary, writeRecords } from '@/lib/diary';

import { buildAlignment } from '../utils/referenceFrames';
import { listStartedFrameIds, selectReferences } from '../utils/selectReferences';
import { findBestMatch, type Match } from './findBestMatch';
import { listPendingCovers, type PendingCover } from './pendingCovers';

async function setAttempted(
  { tx }: RecordWriter,
  photoIds: string[],
  isAlignmentAttempted: boolean,
): Promise<void> {
  await tx.update(photos).set({ isAlignmentAttempted }).where(inArray(photos.id, photoIds));
}

/** The comparison takes a while, in which the user or a sync may adjust or move either photo. */
async function isUnchanged({ tx }: RecordWriter, { visit, cover }: VisitCover): Promise<boolean> {
  const [currentPhoto] = await selectRows(tx, 'photo', [cover.id]);
  const [currentVisit] = await selectRows(tx, 'visit', [visit.id]);
  return (
    currentVisit?.treeId === visit.treeId &&
    JSON.stringify(currentPhoto?.alignment) === JSON.stringify(cover.alignment)
  );
}

/** Returns the unmatched photos that would now be compared with the newly aligned one. */
function listRetryPhotoIds(aligned: VisitCover, covers: VisitCover[]): string[] {
  const updatedCovers = covers.map((entry) =>
    entry.cover.id === aligned.cover.id ? aligned : entry,
  );
  return updatedCovers
    .filter(({ cover }) => cover.alignment === null && cover.isAlignmentAttempted)
    .filter((entry) => selectReferences(entry, updatedCovers).preferred.includes(aligned))
    .map(({ cover }) => cover.id);
}

async function saveMatch(
  writer: RecordWriter,
  target: VisitCover,
  { reference, transform }: Match,
  covers: VisitCover[],
): Promise<void> {
  if (!(await isUnchanged(writer, target)) || !(await isUnchanged(writer, reference))) {
    return;
  }
  const alignment = buildAlignment(reference.cover, transform, 'automatic');
  await writer.update('photo', target.cover.id, { alignment });
  const aligned = { visit: target.visit, cover: { ...target.cover, alignment } };
  await setAttempted(writer, listRetryPhotoIds(aligned, covers), false);
}

async function findMatch(
  diary: Diary,
  target: VisitCover,
  covers: VisitCover[],
): Promise<Match | null> {
  if (listStartedFrameIds(covers).has(target.cover.id)) {
    return null;
  }
  const { preferred, fallback } = selectReferences(target, covers);
  return (
    (await findBestMatch(diary, target.cover, preferred)) ??
    findBestMatch(diary, target.cover, fallback)
  );
}

async function alignCover(diary: Diary, { treeId, photoId }: PendingCover): Promise<void> {
  const covers = await listVisitCovers(diary, treeId);
  const target = covers.find(({ cover }) => cover.id === photoId);
  if (target === undefined || target.cover.alignment !== null) {
    return;
  }
  const match = await findMatch(diary, target, covers);
  if (match !== null) {
    await writeRecords(diary, (writer) => saveMatch(writer, target, match, covers));
  } else if (
    covers.every(({ cover }) => cover.thumbnailPath !== null || cover.remoteKey === null)
  ) {
    // Otherwise the photo stays pending, because a thumbnail that may match is on its way.
    await writeRecords(diary, (writer) => setAttempted(writer, [photoId], true));
  }
}

export interface AlignmentPassOptions {
  signal?: AbortSignal;
  /** Read before each photo. That tree's photos go first, also those added during the pass. */
  getOpenTreeId?: () => string | undefined;
}

/** Aligns each pending cover photo. All progress is in the database, so a stop loses nothing. */
export async function alignPendingPhotos(
  diary: Diary,
  { signal, getOpenTreeId }: AlignmentPassOptions = {},
): Promise<void> {
  const pendingCovers = await listPendingCovers(diary);
  const triedPhotoIds = new Set<string>();
  const isUntried = ({ photoId }: PendingCover): boolean => !triedPhotoIds.has(photoId);

  while (!signal?.aborted) {
    const openTreeId = getOpenTreeId?.();
    const openCovers = openTreeId === undefined ? [] : await listPendingCovers(diary, openTreeId);
    const nextCover = openCovers.find(isUntried) ?? pendingCovers.find(isUntried);
    if (nextCover === undefined) {
      return;
    }
    triedPhotoIds.add(nextCover.photoId);
    await alignCover(diary, nextCover);
  }
}
