import {
  and,
  type Column,
  count,
  eq,
  getTableColumns,
  getTableName,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlValue } from '@/lib/platform';
import { splitIntoChunks } from '@/shared/utils/splitIntoChunks';

import { isLiveTree } from './conditions';
import type { Reader, Transaction } from './database';
import { DERIVE_COLUMNS, type Entity, ENTITY_TABLES, type EntityRows } from './entities';
import { type Photo, photos, type Tree, trees, visits } from './schema';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
export const MAX_ROWS_PER_STATEMENT = 250;

/** `column IN (values)` with one bound parameter, so that `values` can have any length. */
export function isInList(column: Column | SQL, values: string[] | number[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function selectRows<E extends Entity>(
  reader: Reader,
  entity: E,
  ids: string[],
): Promise<EntityRows[E][]> {
  const table = ENTITY_TABLES[entity as Entity];
  const rows = await reader.select().from(table).where(isInList(table.id, ids));
  return rows as EntityRows[E][];
}

/** Returns `undefined` if the tree is unknown, deleted or detached. */
export function selectLiveTree(reader: Reader, treeId: string): Promise<Tree | undefined> {
  return reader
    .select()
    .from(trees)
    .where(and(eq(trees.id, treeId), isLiveTree))
    .get();
}

/** `where` may refer to the photo, to its visit and to that visit's tree. */
export async function selectPhotos(reader: Reader, where: SQL | undefined): Promise<Photo[]> {
  const rows = await reader
    .select({ photo: photos })
    .from(trees)
    .innerJoin(visits, eq(visits.treeId, trees.id))
    .innerJoin(photos, eq(photos.visitId, visits.id))
    .where(where);
  return rows.map(({ photo }) => photo);
}

export async function countRows(reader: Reader, table: SQLiteTable, where?: SQL): Promise<number> {
  const row = await reader.select({ rowCount: count() }).from(table).where(where).get();
  return row?.rowCount ?? 0;
}

function toSqlValue(column: Column, row: object): SqlValue {
  const value = (row as Record<string, unknown>)[column.name] ?? column.default ?? null;
  return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
}

/**
 * Stores whole rows with their derived columns, and stamps nothing. The SQL is built here because
 * Drizzle's multi-row insert costs more than the statement itself.
 */
export async function storeRows<E extends Entity>(
  tx: Transaction,
  entity: E,
  rows: EntityRows[E][],
  verb: 'insert' | 'replace',
): Promise<void> {
  const table = ENTITY_TABLES[entity];
  const columns: Column[] = Object.values(getTableColumns(table));
  const columnList = columns.map((column) => `"${column.name}"`).join(',');
  const placeholders = `(${columns.map(() => '?').join(',')})`;

  for (const chunk of splitIntoChunks(rows, MAX_ROWS_PER_STATEMENT)) {
    const parameters: SqlValue[] = [];
    for (const row of chunk) {
      const completeRow = { ...row, ...DERIVE_COLUMNS[entity](row) };
      parameters.push(...columns.map((column) => toSqlValue(column, completeRow)));
    }
    const valueList = chunk.map(() => placeholders).join(',');
    await tx.connection.query(
      `${verb} into ${getTableName(table)} (${columnList}) values ${valueList}`,
      parameters,
    );
  }
}
