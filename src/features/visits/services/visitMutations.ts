import { and, eq, isNull } from 'drizzle-orm';

import {
  isLivePhotoInVisit,
  isLiveTree,
  photos,
  type RecordWriter,
  type Tree,
  trees,
  type Visit,
  visits,
} from '@/lib/db';
import { type Diary, writeRecords } from '@/lib/diary';
import { resolveCaptureTime } from '@/shared/utils/localTime';

import { visitFormSchema, type VisitFormValues } from '../schema';
import { canDeleteVisit, canEditVisit } from '../utils/visitPermissions';
import { requireLiveTree } from './insertVisit';

async function requireLiveVisit(
  { tx }: RecordWriter,
  visitId: string,
): Promise<{ visit: Visit; tree: Tree }> {
  const row = await tx
    .select({ visit: visits, tree: trees })
    .from(visits)
    .innerJoin(trees, eq(trees.id, visits.treeId))
    .where(and(eq(visits.id, visitId), isNull(visits.deletedAt), isLiveTree))
    .get();
  if (row === undefined) {
    throw new Error(`Visit ${visitId} is unknown or deleted`);
  }
  return row;
}

async function requireOwnVisit(
  { userId }: Diary,
  writer: RecordWriter,
  visitId: string,
): Promise<Visit> {
  const { visit } = await requireLiveVisit(writer, visitId);
  if (!canEditVisit(userId, visit)) {
    throw new Error(`User ${userId} is not the author of visit ${visitId}`);
  }
  return visit;
}

function markVisitDeleted(diary: Diary, writer: RecordWriter, visitId: string): Promise<void> {
  return writer.update('visit', visitId, { deletedAt: writer.timestamp, deletedBy: diary.userId });
}

/** `values` holds only the changed fields, so that a change from a sync is not overwritten. */
export async function updateVisit(
  diary: Diary,
  { visitId, values }: { visitId: string; values: Partial<VisitFormValues> },
): Promise<void> {
  const { takenAtLocal, isDateEstimated, note } = visitFormSchema.partial().parse(values);
  await writeRecords(diary, async (writer) => {
    const visit = await requireOwnVisit(diary, writer, visitId);
    // Without a stored offset, resolving an unchanged time in another zone would move `takenAt`.
    const captureTime =
      takenAtLocal === undefined || takenAtLocal === visit.takenAtLocal
        ? {}
        : resolveCaptureTime(takenAtLocal, visit.utcOffsetMinutes);
    await writer.update('visit', visitId, { ...captureTime, isDateEstimated, note });
  });
}

export function deleteVisit(diary: Diary, visitId: string): Promise<void> {
  return writeRecords(diary, async (writer) => {
    const { visit, tree } = await requireLiveVisit(writer, visitId);
    if (!canDeleteVisit(diary.userId, visit, tree)) {
      throw new Error(`User ${diary.userId} may not delete visit ${visitId}`);
    }
    await markVisitDeleted(diary, writer, visitId);
  });
}

/** A visit always has a photo, so deleting its only photo deletes the visit instead. */
export function deleteVisitPhoto(
  diary: Diary,
  { visitId, photoId }: { visitId: string; photoId: string },
): Promise<void> {
  return writeRecords(diary, async (writer) => {
    await requireOwnVisit(diary, writer, visitId);
    const livePhotos = await writer.tx
      .select({ id: photos.id })
      .from(photos)
      .where(isLivePhotoInVisit(visitId));
    if (!livePhotos.some((photo) => photo.id === photoId)) {
      throw new Error(`Visit ${visitId} has no photo ${photoId}`);
    }
    if (livePhotos.length === 1) {
      await markVisitDeleted(diary, writer, visitId);
      return;
    }
    await writer.update('photo', photoId, { deletedAt: writer.timestamp });
  });
}

/** Alignments refer to the old tree's frame, so they are cleared. */
export function moveVisit(
  diary: Diary,
  { visitId, treeId }: { visitId: string; treeId: string },
): Promise<void> {
  return writeRecords(diary, async (writer) => {
    await requireOwnVisit(diary, writer, visitId);
    // The diary holds only trees that its user owns or keeps, so any live tree qualifies.
    await requireLiveTree(writer, treeId);
    await writer.update('visit', visitId, { treeId });
    const visitPhotos = await writer.tx
      .select({ id: photos.id })
      .from(photos)
      .where(eq(photos.visitId, visitId));
    for (const photo of visitPhotos) {
      await writer.update('photo', photo.id, { alignment: null, isAlignmentAttempted: false });
    }
  });
}
