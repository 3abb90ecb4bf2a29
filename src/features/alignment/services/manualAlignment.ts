import { getTreeSummary } from '@/features/trees/core';
import { listVisitCovers, type VisitCover } from '@/features/visits/core';
import { type Photo, selectRows } from '@/lib/db';
import { type Diary, writeRecords } from '@/lib/diary';
import type { Similarity } from '@/shared/utils/similarity';

import { canAlignVisit } from '../utils/canAlignVisit';
import { buildAlignment } from '../utils/referenceFrames';
import { selectReferences } from '../utils/selectReferences';

export type AlignmentPair =
  | { status: 'ready'; target: VisitCover; reference: VisitCover }
  | { status: 'missing' | 'forbidden' | 'noReference' };

/** Without a `referenceVisitId` of the same tree, the reference is chosen as for automatic alignment. */
export async function getAlignmentPair(
  diary: Diary,
  visitId: string,
  referenceVisitId?: string,
): Promise<AlignmentPair> {
  const [visit] = await selectRows(diary.database.read, 'visit', [visitId]);
  const summary = visit && (await getTreeSummary(diary, visit.treeId));
  const covers = summary ? await listVisitCovers(diary, summary.tree.id) : [];
  const target = covers.find((entry) => entry.visit.id === visitId);
  if (!summary || target === undefined) {
    return { status: 'missing' };
  }
  if (!canAlignVisit(diary.userId, summary.tree, target.visit)) {
    return { status: 'forbidden' };
  }
  const others = covers.filter((entry) => entry !== target);
  const reference =
    others.find((entry) => entry.visit.id === referenceVisitId) ??
    selectReferences(target, covers).preferred[0] ??
    others[0];
  return reference ? { status: 'ready', target, reference } : { status: 'noReference' };
}

export interface ManualAlignment {
  photoId: string;
  reference: Photo;
  /** Maps the photo onto `reference`, in short edges. */
  transform: Similarity;
}

export function saveManualAlignment(
  diary: Diary,
  { photoId, reference, transform }: ManualAlignment,
): Promise<void> {
  const alignment = buildAlignment(reference, transform, 'manual');
  return writeRecords(diary, (writer) => writer.update('photo', photoId, { alignment }));
}

/** Removes the photo's alignment, and queues it for automatic alignment. */
export function resetAlignment(diary: Diary, photoId: string): Promise<void> {
  return writeRecords(diary, (writer) =>
    writer.update('photo', photoId, { alignment: null, isAlignmentAttempted: false }),
  );
}
