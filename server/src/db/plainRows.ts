import {
  getTableColumns,
  is,
  sql,
  type InferSelectModel,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { PgTimestamp, type PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from './client.ts';

// Sync moves rows by the thousand, and sends their instants as ISO strings. Drizzle's mapping of
// each value, with a Date for each instant, costs several times as much as the query.

const ISO_FORMAT = sql.raw(`'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`);

type ToPlainValue<Value> = Value extends Date ? string : Value;

/** A whole row of `Table`, with its instants as ISO strings. */
export type PlainRow<Table extends PgTable> = {
  [Key in keyof InferSelectModel<Table>]: ToPlainValue<InferSelectModel<Table>[Key]>;
};

type PlainColumns<Table extends PgTable> = {
  [Key in keyof PlainRow<Table>]: SQL.Aliased<PlainRow<Table>[Key]>;
};

/** Returns the selection of a `PlainRow`, for `fetchPlainRows`. The session's time zone is UTC. */
export function getPlainColumns<Table extends PgTable>(table: Table): PlainColumns<Table> {
  const entries = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const value = is(column, PgTimestamp) ? sql`to_char(${column}, ${ISO_FORMAT})` : sql`${column}`;
    return [key, value.as(key)];
  });
  return Object.fromEntries(entries) as PlainColumns<Table>;
}

/** Returns the driver's rows unmapped. Each selected field must be aliased with its own key. */
export async function fetchPlainRows<Row>(
  db: Queryable,
  query: SQLWrapper & PromiseLike<Row[]>,
): Promise<Row[]> {
  return (await db.execute(query)).rows as Row[];
}

export function selectPlainRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  condition: SQL,
): Promise<PlainRow<Table>[]> {
  const query = db
    .select(getPlainColumns<PgTable>(table))
    .from(table as PgTable)
    .where(condition);
  return fetchPlainRows(db, query) as Promise<PlainRow<Table>[]>;
}
