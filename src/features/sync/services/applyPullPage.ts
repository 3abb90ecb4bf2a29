import { and, eq, not, sql } from 'drizzle-orm';

import type { ApiSchemas } from '@/lib/api';
import {
  type Entity,
  type EntityRows,
  isInList,
  memberships,
  pendingRemovals,
  type Photo,
  selectRows,
  storeRows,
  type Transaction,
  users,
  visits,
} from '@/lib/db';

import { mergeRecord, type PulledRecords } from '../utils/wireFormat';
import { markVisitsPending } from './pendingMarkers';
import { clearRemovals, recordOptOuts, recordRemoval } from './restrictions';

type PullPage = ApiSchemas['PullResponse'];
type SyncRecord = ApiSchemas['SyncRecord'];

function filterRecords<E extends SyncRecord['entity']>(
  page: PullPage,
  entity: E,
): Extract<SyncRecord, { entity: E }>[] {
  return page.changes.filter(
    (record): record is Extract<SyncRecord, { entity: E }> => record.entity === entity,
  );
}

async function mergeRecords<E extends Entity>(
  tx: Transaction,
  entity: E,
  records: PulledRecords[E][],
): Promise<EntityRows[E][]> {
  const ids = records.map((record) => record.id);
  const localRows = new Map((await selectRows(tx, entity, ids)).map((row) => [row.id, row]));
  return records.map((record) => mergeRecord<E>(record, localRows.get(record.id)));
}

/**
 * A server that was restored from a backup can lack a file that it had acknowledged. A refused
 * upload gets another attempt, because its record is sent again when the user's access changes.
 */
function updateUploadState(photo: Photo): void {
  const wasRefused = photo.uploadState === 'failed' && photo.nextUploadAt === null;
  if (photo.remoteKey !== null) {
    photo.uploadState = 'done';
  } else if (photo.uploadState === 'done' || wasRefused) {
    photo.uploadState = 'pending';
  }
}

async function storeTrees(tx: Transaction, userId: string, page: PullPage): Promise<void> {
  const rows = await mergeRecords(tx, 'tree', filterRecords(page, 'tree'));
  const regainedTreeIds = rows.filter((tree) => tree.isDetached).map((tree) => tree.id);
  const attachedRows = rows.map((tree) => ({ ...tree, isDetached: false }));
  await storeRows(tx, 'tree', attachedRows, 'replace');
  if (regainedTreeIds.length > 0) {
    const isUnsynced = and(isInList(visits.treeId, regainedTreeIds), not(visits.isOnServer));
    await markVisitsPending(tx, userId, isUnsynced);
  }
}

async function storeMembers(tx: Transaction, userId: string, page: PullPage): Promise<void> {
  for (const { id, createdAt, displayName, avatarUrl } of filterRecords(page, 'user')) {
    const user = { id, createdAt, displayName: displayName ?? '', avatarUrl };
    await tx.insert(users).values(user).onConflictDoUpdate({ target: users.id, set: user });
  }
  const rows = filterRecords(page, 'membership').map((record) => ({
    ...record,
    joinedAt: record.createdAt,
  }));
  if (rows.length > 0) {
    await clearRemovals(tx, rows);
    await recordOptOuts(
      tx,
      rows.filter((row) => row.userId === userId),
    );
    await tx
      .insert(memberships)
      .values(rows)
      .onConflictDoUpdate({
        target: [memberships.treeId, memberships.userId],
        set: {
          role: sql`excluded.role`,
          joinedAt: sql`excluded.joinedAt`,
          isHiddenFromPublic: sql`excluded.isHiddenFromPublic`,
        },
      });
  }
}

async function storeRemovals(tx: Transaction, page: PullPage): Promise<void> {
  const recordIds = page.changes.map((record) => record.id);
  await tx.delete(pendingRemovals).where(isInList(pendingRemovals.id, recordIds));

  for (const { entity, id, reason } of page.removals) {
    if (entity === 'membership') {
      const [treeId = '', userId = ''] = id.split(':');
      await tx
        .delete(memberships)
        .where(and(eq(memberships.treeId, treeId), eq(memberships.userId, userId)));
      if (reason === 'deleted') {
        await recordRemoval(tx, { treeId, userId });
      }
    } else if (entity === 'user') {
      await tx.delete(users).where(eq(users.id, id));
    } else {
      const removal = { id, entity, isPurged: reason === 'purged' };
      await tx
        .insert(pendingRemovals)
        .values(removal)
        .onConflictDoUpdate({ target: pendingRemovals.id, set: removal });
    }
  }
}

export async function applyPullPage(
  tx: Transaction,
  userId: string,
  page: PullPage,
): Promise<void> {
  await storeTrees(tx, userId, page);
  const visitRows = await mergeRecords(tx, 'visit', filterRecords(page, 'visit'));
  await storeRows(tx, 'visit', visitRows, 'replace');
  const photoRows = await mergeRecords(tx, 'photo', filterRecords(page, 'photo'));
  photoRows.forEach(updateUploadState);
  await storeRows(tx, 'photo', photoRows, 'replace');
  await storeMembers(tx, userId, page);
  await storeRemovals(tx, page);
}
