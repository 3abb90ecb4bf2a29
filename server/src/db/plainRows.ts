import {
  getTableColumns,
  getTableName,
  is,
  sql,
  type InferSelectModel,
  type SQL,
} from 'drizzle-orm';
import { PgTimestamp, type PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from './client.ts';

// Sync moves rows by the thousand, and sends their instants as ISO strings. Drizzle's mapping of
// each value, with a Date for each instant, costs several times as much as the query.

/** Every session's time zone is UTC. */
const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

type ToPlainValue<Value> = Value extends Date ? string : Value;

/** A whole row of `Table`, with its instants as ISO strings. */
export type PlainRow<Table extends PgTable> = {
  [Key in keyof InferSelectModel<Table>]: ToPlainValue<InferSelectModel<Table>[Key]>;
};

/** Builds the select list of a `PlainRow`. */
export function buildPlainColumns(table: PgTable): SQL {
  const items = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const name = `"${getTableName(table)}"."${column.name}"`;
    return `${is(column, PgTimestamp) ? `to_char(${name}, ${ISO_FORMAT})` : name} AS "${key}"`;
  });
  return sql.raw(items.join(', '));
}

/** `clauses` follow the WHERE clause, as an order or a lock does. */
export async function selectPlainRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  condition: SQL,
  clauses?: SQL,
): Promise<PlainRow<Table>[]> {
  const { rows } = await db.execute(
    sql`SELECT ${buildPlainColumns(table)} FROM ${table} WHERE ${condition} ${clauses}`,
  );
  return rows as PlainRow<Table>[];
}
