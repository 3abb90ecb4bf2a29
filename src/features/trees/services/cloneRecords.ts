import type { NewRecord, Photo, RecordWriter, Tree, Visit } from '@/lib/db';
import { type Diary, writeRecords } from '@/lib/diary';
import { MAX_NOTE_LENGTH } from '@/shared/constants/limits';
import { countCodePoints } from '@/shared/utils/textSchema';

type SyncColumn = 'deletedAt' | 'groupTimestamps' | 'pendingGroups' | 'isOnServer';

export type SourceTree = Omit<
  Tree,
  SyncColumn | 'ownerId' | 'privacy' | 'exactLocation' | 'isDetached' | 'sortName' | 'searchText'
>;

export interface SourceVisit extends Omit<
  Visit,
  SyncColumn | 'authorId' | 'deletedBy' | 'searchText'
> {
  /** Set for another person's visit, whose clone names them in its note. */
  authorName?: string | null;
}

export type SourcePhoto = Pick<
  Photo,
  'id' | 'visitId' | 'width' | 'height' | 'contentHash' | 'sourceHash' | 'sortIndex' | 'alignment'
>;

export interface CloneRequest<PhotoInput extends SourcePhoto> {
  trees: SourceTree[];
  /** A `treeId` that is not among `trees` names a tree that the target diary already has. */
  visits: SourceVisit[];
  /** Likewise, a `visitId` that is not among `visits` names an existing visit. */
  photos: PhotoInput[];
  /** Writes the photo's files into the target diary. */
  storeFiles(
    photo: PhotoInput,
    newPhotoId: string,
  ): Promise<{ localPath: string; thumbnailPath: string }>;
  /** Runs in the transaction that inserts the clones. */
  writeMore?(writer: RecordWriter): Promise<void>;
}

/** The note is never cut: the name is left out if both do not fit. */
function appendAuthorName(note: string, authorName: string | null | undefined): string {
  const creditedNote = authorName ? `${note}\n— ${authorName}`.trim() : note;
  return countCodePoints(creditedNote) <= MAX_NOTE_LENGTH ? creditedNote : note;
}

/**
 * Adds copies of the records to `diary` as the user's own: new ids, private, uploads pending. The
 * old ids may be purged or someone else's, and would never back up. On failure nothing is added.
 * Returns the new id of each record by its old id.
 */
export async function cloneRecords<PhotoInput extends SourcePhoto>(
  diary: Diary,
  request: CloneRequest<PhotoInput>,
): Promise<Map<string, string>> {
  const newIds = new Map<string, string>();
  for (const { id } of [...request.trees, ...request.visits, ...request.photos]) {
    newIds.set(id, diary.platform.crypto.createUuid());
  }
  const mapId = (id: string): string => newIds.get(id) ?? id;

  const trees = request.trees.map((tree): NewRecord<'tree'> => ({
    ...tree,
    id: mapId(tree.id),
    ownerId: diary.userId,
    privacy: 'private',
    exactLocation: false,
    isDetached: false,
    deletedAt: null,
  }));
  const visits = request.visits.map(({ authorName, ...visit }): NewRecord<'visit'> => ({
    ...visit,
    id: mapId(visit.id),
    treeId: mapId(visit.treeId),
    authorId: diary.userId,
    note: appendAuthorName(visit.note, authorName),
    deletedAt: null,
    deletedBy: null,
  }));

  const photos: NewRecord<'photo'>[] = [];
  const storedPaths: string[] = [];
  try {
    for (const photo of request.photos) {
      const id = mapId(photo.id);
      const { localPath, thumbnailPath } = await request.storeFiles(photo, id);
      storedPaths.push(localPath, thumbnailPath);
      const { width, height, contentHash, sourceHash, sortIndex } = photo;
      const alignment = photo.alignment && {
        ...photo.alignment,
        referenceFrameId: mapId(photo.alignment.referenceFrameId),
      };
      const file = { width, height, contentHash, sourceHash, localPath, thumbnailPath };
      photos.push({ ...file, id, visitId: mapId(photo.visitId), sortIndex, alignment });
    }
    await writeRecords(diary, async (writer) => {
      await writer.insert('tree', trees);
      await writer.insert('visit', visits);
      await writer.insert('photo', photos);
      await request.writeMore?.(writer);
    });
  } catch (error) {
    await Promise.all(storedPaths.map((path) => diary.files.delete(path)));
    throw error;
  }
  return newIds;
}
