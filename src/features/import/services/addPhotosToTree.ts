import { and, between, eq, max } from 'drizzle-orm';

import { groupPhotosByDay, insertVisit, requireLiveTree } from '@/features/visits/core';
import { type CapturedPhoto, isLiveVisitInTree, photos, type RecordWriter, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { getLocalDay } from '@/shared/utils/localTime';

/** Adds each photo to the user's own visit of that local day, and creates the visit if needed. */
export async function addPhotosToTree(
  diary: Diary,
  writer: RecordWriter,
  treeId: string,
  capturedPhotos: CapturedPhoto[],
): Promise<void> {
  await requireLiveTree(writer, treeId);
  for (const dayPhotos of groupPhotosByDay(capturedPhotos)) {
    const day = getLocalDay(dayPhotos[0].capture.takenAtLocal);
    const visit = await writer.tx
      .select({ id: visits.id, lastSortIndex: max(photos.sortIndex) })
      .from(visits)
      .leftJoin(photos, eq(photos.visitId, visits.id))
      .where(
        and(
          between(visits.takenAtLocal, `${day}T00:00:00`, `${day}T23:59:59`),
          isLiveVisitInTree(treeId),
          eq(visits.authorId, diary.userId),
        ),
      )
      .groupBy(visits.id)
      .get();

    if (visit === undefined) {
      await insertVisit(diary, writer, { treeId, photos: dayPhotos, note: '' });
      continue;
    }
    const firstSortIndex = (visit.lastSortIndex ?? -1) + 1;
    await writer.insert(
      'photo',
      dayPhotos.map(({ file }, index) => ({
        ...file,
        visitId: visit.id,
        sortIndex: firstSortIndex + index,
      })),
    );
  }
}
