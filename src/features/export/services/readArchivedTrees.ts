import { and, eq, getTableColumns, ne } from 'drizzle-orm';

import {
  isLivePhotoInVisit,
  isLiveTree,
  isLiveVisitInTree,
  photos,
  type Reader,
  trees,
  users,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { type ArchivedTree, archivedTreeSchema, type ArchivedVisit } from '../schema';
import { buildPhotoFileName, buildTreeDirectory } from '../utils/archivePaths';

const { id, width, height, contentHash, sourceHash, sortIndex, alignment } =
  getTableColumns(photos);
const PHOTO_COLUMNS = { id, width, height, contentHash, sourceHash, sortIndex, alignment };

async function readArchivedVisits(
  reader: Reader,
  userId: string,
  treeId: string,
  directory: string,
): Promise<ArchivedVisit[]> {
  const rows = await reader
    .select({ visit: visits, authorName: users.displayName, photo: PHOTO_COLUMNS })
    .from(trees)
    .innerJoin(visits, isLiveVisitInTree(trees.id))
    .leftJoin(users, and(eq(users.id, visits.authorId), ne(users.id, userId)))
    .leftJoin(photos, isLivePhotoInVisit(visits.id))
    .where(eq(trees.id, treeId))
    .orderBy(visits.takenAt, visits.id, photos.sortIndex);

  const visitsById = new Map<string, ArchivedVisit>();
  for (const { visit, authorName, photo } of rows) {
    const archivedVisit = visitsById.get(visit.id) ?? { ...visit, authorName, photos: [] };
    visitsById.set(visit.id, archivedVisit);
    if (photo !== null) {
      const path = `${directory}/${buildPhotoFileName(visit.takenAtLocal, photo.id)}`;
      archivedVisit.photos.push({ ...photo, path });
    }
  }
  return [...visitsById.values()];
}

/** Returns the live trees with their visits and photos, as the archive's manifest holds them. */
export async function readArchivedTrees({ database, userId }: Diary): Promise<ArchivedTree[]> {
  const treeRows = await database.read
    .select()
    .from(trees)
    .where(isLiveTree)
    .orderBy(trees.sortName, trees.id);
  const archivedTrees: ArchivedTree[] = [];
  for (const [index, tree] of treeRows.entries()) {
    const directory = buildTreeDirectory(index, tree.name);
    const treeVisits = await readArchivedVisits(database.read, userId, tree.id, directory);
    // Parsing drops the columns that are not part of the format, and proves that it can be restored.
    archivedTrees.push(archivedTreeSchema.parse({ ...tree, visits: treeVisits }));
  }
  return archivedTrees;
}
