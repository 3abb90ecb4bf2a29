import { type RecordWriter, selectLiveTree } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { visitStrings } from '@/shared/constants/strings/visits';
import { UserFacingError } from '@/shared/utils/errors';

import type { VisitPhotos } from '../utils/groupPhotosByDay';

export interface NewVisit {
  treeId: string;
  photos: VisitPhotos;
  note: string;
}

/** A sync can remove a tree while photos are being added, and they would vanish with it. */
export async function requireLiveTree({ tx }: RecordWriter, treeId: string): Promise<void> {
  if ((await selectLiveTree(tx, treeId)) === undefined) {
    throw new UserFacingError(visitStrings.treeGone);
  }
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
