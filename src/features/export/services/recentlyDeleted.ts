import { subDays } from 'date-fns/subDays';
import { and, eq, isNotNull, lte, not, or, type SQL, sql } from 'drizzle-orm';

import { deleteRecordsPermanently } from '@/features/sync/core';
import {
  type Entity,
  ENTITY_TABLES,
  isCoverPhoto,
  isLastVisit,
  isLiveTree,
  isLiveVisitInTree,
  type Photo,
  photos,
  type Reader,
  trees,
  visits,
} from '@/lib/db';
import { type Diary, GUEST_USER_ID, writeRecords } from '@/lib/diary';
import { DELETION_RETENTION_DAYS } from '@/shared/constants/limits';
import { exportStrings } from '@/shared/constants/strings/export';
import { UserFacingError } from '@/shared/utils/errors';

export interface DeletedItem {
  entity: Entity;
  id: string;
  deletedAt: string;
  treeId: string;
  treeName: string;
  /** The date of the visit, or of a tree's last visit. */
  takenAtLocal: string | null;
  photo: Pick<Photo, 'localPath' | 'thumbnailPath'> | null;
}

/** Narrows the trees first, so that SQLite does not join every visit and photo of the diary. */
const MAY_HOLD_DELETION: Record<Entity, SQL> = {
  tree: isNotNull(trees.deletedAt),
  visit: sql`${trees.id} in (select treeId from visits where deletedAt is not null)`,
  photo: sql`${trees.id} in (select treeId from visits
    where id in (select visitId from photos where deletedAt is not null))`,
};

/** How each kind of item joins to its visit and photo, and when `userId` may restore it. */
function getItemConditions(
  userId: string,
): Record<Entity, Record<'visit' | 'photo' | 'where', SQL | undefined>> {
  const isOwner = eq(trees.ownerId, userId);
  const isAuthor = eq(visits.authorId, userId);
  return {
    tree: {
      visit: isLastVisit,
      photo: isCoverPhoto,
      where: and(isOwner, not(trees.isDetached)),
    },
    visit: {
      visit: eq(visits.treeId, trees.id),
      photo: isCoverPhoto,
      // Neither the owner nor the author undoes the other's deletion.
      where: and(
        isLiveTree,
        or(and(isOwner, isAuthor), and(or(isOwner, isAuthor), eq(visits.deletedBy, userId))),
      ),
    },
    photo: {
      visit: isLiveVisitInTree(trees.id),
      photo: eq(photos.visitId, visits.id),
      where: and(isLiveTree, isAuthor),
    },
  };
}

async function selectDeletedItems(
  reader: Reader,
  userId: string,
  entity: Entity,
): Promise<DeletedItem[]> {
  const table = ENTITY_TABLES[entity];
  const conditions = getItemConditions(userId)[entity];
  const rows = await reader
    .select({
      id: sql<string>`${table.id}`,
      deletedAt: sql<string>`${table.deletedAt}`,
      treeId: trees.id,
      treeName: trees.name,
      takenAtLocal: visits.takenAtLocal,
      photo: { id: photos.id, localPath: photos.localPath, thumbnailPath: photos.thumbnailPath },
    })
    .from(trees)
    .leftJoin(visits, conditions.visit)
    .leftJoin(photos, conditions.photo)
    .where(and(MAY_HOLD_DELETION[entity], isNotNull(table.deletedAt), conditions.where));
  return rows.map((row) => ({ ...row, entity }));
}

/** Returns what the user can restore, latest deletion first. A deleted parent hides its children. */
export async function listDeletedItems({ database, userId }: Diary): Promise<DeletedItem[]> {
  const items = [
    ...(await selectDeletedItems(database.read, userId, 'tree')),
    ...(await selectDeletedItems(database.read, userId, 'visit')),
    ...(await selectDeletedItems(database.read, userId, 'photo')),
  ];
  return items.sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
}

/** A tree comes back private, so that a restore never publishes anything by surprise. */
export function restoreDeletedItem(
  diary: Diary,
  { entity, id }: Pick<DeletedItem, 'entity' | 'id'>,
): Promise<void> {
  return writeRecords(diary, async (writer) => {
    const restorableItems = await selectDeletedItems(writer.tx, diary.userId, entity);
    if (!restorableItems.some((item) => item.id === id)) {
      throw new UserFacingError(exportStrings.deleted.gone);
    }
    if (entity === 'tree') {
      await writer.update('tree', id, { deletedAt: null, privacy: 'private' });
    } else if (entity === 'visit') {
      await writer.update('visit', id, { deletedAt: null, deletedBy: null });
    } else {
      await writer.update('photo', id, { deletedAt: null });
    }
  });
}

/**
 * Removes a guest's expired deletions with their files. An account's are purged by the server, which
 * counts from when it received them, and sync applies that. So an unpushed deletion is never lost.
 */
export async function purgeExpiredItems(diary: Diary): Promise<void> {
  if (diary.userId !== GUEST_USER_ID) {
    return;
  }
  const cutoff = subDays(diary.platform.clock.getNow(), DELETION_RETENTION_DAYS).toISOString();

  async function listExpiredIds(entity: Entity): Promise<string[]> {
    const table = ENTITY_TABLES[entity];
    const rows = await diary.database.read
      .select({ id: table.id })
      .from(table)
      .where(lte(table.deletedAt, cutoff));
    return rows.map(({ id }) => id);
  }

  const ids = {
    treeIds: await listExpiredIds('tree'),
    visitIds: await listExpiredIds('visit'),
    photoIds: await listExpiredIds('photo'),
  };
  if (Object.values(ids).some((list) => list.length > 0)) {
    await deleteRecordsPermanently(diary, ids);
  }
}
