import { eq, sql } from 'drizzle-orm';

import type { ApiSchemas } from '@/lib/api';
import {
  ENTITY_TABLES,
  isInList,
  pendingRemovals,
  photos,
  selectRows,
  storeRows,
  type Transaction,
} from '@/lib/db';

import { isUnchangedSince, type PushedRow } from './pushBatches';
import { saveRejectedText } from './rejectedEdits';

/** A row that was edited while the request was in flight stays pending. */
async function acceptRows(tx: Transaction, pushedRows: PushedRow[]): Promise<void> {
  const ids = pushedRows.map(({ row }) => row.id);
  for (const entity of new Set(pushedRows.map((pushed) => pushed.entity))) {
    const table = ENTITY_TABLES[entity];
    const isUnchanged = isUnchangedSince(entity, pushedRows);
    await tx
      .update(table)
      .set({
        isOnServer: true,
        pendingGroups: sql`iif(${isUnchanged}, null, ${table.pendingGroups})`,
      })
      .where(isInList(table.id, ids));
  }
  // An earlier attempt may have been refused, and no pull brings a new row back to cancel that.
  await tx.delete(pendingRemovals).where(isInList(pendingRemovals.id, ids));
}

/** The photo stays on this device with a lasting error, unless a pull brings its record. */
async function markPhotoUnsendable(tx: Transaction, photoId: string): Promise<void> {
  await tx
    .update(photos)
    .set({ remoteKey: null, uploadState: 'failed', nextUploadAt: null })
    .where(eq(photos.id, photoId));
}

/** The server re-emits every pushed id, so the next pull restores or removes the row. */
async function rejectRow(
  tx: Transaction,
  { entity, row }: PushedRow,
  status: ApiSchemas['PushStatus'] | undefined,
): Promise<void> {
  const [currentRow = row] = await selectRows(tx, entity, [row.id]);
  const table = ENTITY_TABLES[entity];
  // An edit that arrives after the purge, such as an offline restore, leaves the only copy here.
  const isOnServer = currentRow.isOnServer && status !== 'deleted';
  await tx.update(table).set({ pendingGroups: null, isOnServer }).where(eq(table.id, row.id));

  if (entity === 'photo') {
    // A new photo and a restored one have this group pending; an aligned one does not.
    if (!isOnServer && currentRow.pendingGroups?.includes('deletion')) {
      await markPhotoUnsendable(tx, row.id);
    }
  } else if (currentRow.isOnServer) {
    await saveRejectedText(tx, currentRow);
  } else {
    await tx
      .insert(pendingRemovals)
      .values({ id: row.id, entity, isPurged: false })
      .onConflictDoNothing();
  }
}

async function clampTimestamps(
  tx: Transaction,
  { entity, row }: PushedRow,
  serverTime: string,
): Promise<void> {
  const clampTime = (time: string): string => (time > serverTime ? serverTime : time);
  const rows = await selectRows(tx, entity, [row.id]);
  for (const currentRow of rows) {
    currentRow.createdAt = clampTime(currentRow.createdAt);
    for (const [group, updatedAt] of Object.entries(currentRow.groupTimestamps)) {
      currentRow.groupTimestamps[group] = clampTime(updatedAt);
    }
  }
  await storeRows(tx, entity, rows, 'replace');
}

export async function applyPushResults(
  tx: Transaction,
  pushedRows: PushedRow[],
  { results, serverTime }: ApiSchemas['PushResponse'],
): Promise<void> {
  const statuses = new Map(results.map(({ id, status }) => [id, status]));
  // A child of a skewed row is refused only because its parent is missing, so it is sent again.
  const hasClockSkew = results.some(({ status }) => status === 'clock_skew');

  const acceptedRows: PushedRow[] = [];
  for (const pushed of pushedRows) {
    const status = statuses.get(pushed.row.id);
    if (status === 'ok') {
      acceptedRows.push(pushed);
    } else if (status === 'clock_skew') {
      await clampTimestamps(tx, pushed, serverTime);
    } else if (!hasClockSkew) {
      await rejectRow(tx, pushed, status);
    }
  }
  await acceptRows(tx, acceptedRows);
}
