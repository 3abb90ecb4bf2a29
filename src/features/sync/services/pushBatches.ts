import { and, isNotNull, not, type SQL, sql } from 'drizzle-orm';

import {
  type Entity,
  ENTITY_TABLES,
  type EntityRows,
  isInList,
  photos,
  type Transaction,
  trees,
  visits,
} from '@/lib/db';

const MAX_PUSH_ROWS = 500;

/** Each is the order of an index. Visits go by tree, so that the server locks few trees a push. */
const ORDER_COLUMNS = { tree: trees.id, visit: visits.treeId, photo: photos.visitId };

export interface PushedRow<E extends Entity = Entity> {
  entity: E;
  /** The row as it was when the request was built. */
  row: EntityRows[E];
}

/** Matches those of `pushedRows` that belong to `entity` and have not been edited since. */
export function isUnchangedSince(entity: Entity, pushedRows: PushedRow[]): SQL {
  const table = ENTITY_TABLES[entity];
  const versions = pushedRows
    .filter((pushed) => pushed.entity === entity)
    .map(({ row }) => row.id + JSON.stringify(row.groupTimestamps));
  return isInList(sql`${table.id} || ${table.groupTimestamps}`, versions);
}

/** Reads pending rows from one snapshot. A row is never sent before its pending parent. */
export async function readBatch(tx: Transaction, batchInFlight: PushedRow[]): Promise<PushedRow[]> {
  async function readRows(entity: Entity, limit: number, where?: SQL): Promise<PushedRow[]> {
    const table = ENTITY_TABLES[entity];
    const rows = await tx
      .select()
      .from(table)
      .where(
        and(isNotNull(table.pendingGroups), not(isUnchangedSince(entity, batchInFlight)), where),
      )
      .orderBy(ORDER_COLUMNS[entity])
      .limit(limit);
    return rows.map((row) => ({ entity, row: row as EntityRows[Entity] }));
  }

  const treeRows = await readRows('tree', MAX_PUSH_ROWS);
  const freeRowCount = MAX_PUSH_ROWS - treeRows.length;
  // Half is left for the visits' photos, which the server then stores without reading their visits.
  const visitLimit = Math.ceil(freeRowCount / 2);
  const visitRows = await readRows('visit', visitLimit);
  const visitIds = visitRows.map(({ row }) => row.id);
  const hasSentVisit =
    visitRows.length < visitLimit ? undefined : isInList(photos.visitId, visitIds);
  const photoRows = await readRows('photo', freeRowCount - visitRows.length, hasSentVisit);
  return [...treeRows, ...visitRows, ...photoRows];
}
