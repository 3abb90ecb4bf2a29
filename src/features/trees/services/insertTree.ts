import type { RecordWriter, Tree } from '@/lib/db';
import type { Diary } from '@/lib/diary';

export type NewTree = Pick<Tree, 'name' | 'lat' | 'lng'> &
  Partial<
    Pick<Tree, 'species' | 'taxonId' | 'storyNote' | 'placeName' | 'reminderDays' | 'memorial'>
  >;

/** Inserts a private tree that the diary's user owns, and returns its id. */
export async function insertTree(
  diary: Diary,
  writer: RecordWriter,
  tree: NewTree,
): Promise<string> {
  const id = diary.platform.crypto.createUuid();
  await writer.insert('tree', [
    { storyNote: '', ...tree, id, ownerId: diary.userId, privacy: 'private', exactLocation: false },
  ]);
  return id;
}
