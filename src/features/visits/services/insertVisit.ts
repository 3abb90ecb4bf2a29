import type { RecordWriter } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import type { VisitPhotos } from '../utils/groupPhotosByDay';

export interface NewVisit {
  treeId: string;
  photos: VisitPhotos;
  note: string;
}

/** Inserts a visit with the date, place and direction of its cover, and returns its id. */
export async function insertVisit(
  diary: Diary,
  writer: RecordWriter,
  { treeId, photos, note }: NewVisit,
): Promise<string> {
  const visitId = diary.platform.crypto.createUuid();
  const [cover] = photos;
  await writer.insert('visit', [
    { id: visitId, treeId, authorId: diary.userId, note, ...cover.capture },
  ]);
  await writer.insert(
    'photo',
    photos.map(({ file }, sortIndex) => ({ ...file, visitId, sortIndex })),
  );
  return visitId;
}
