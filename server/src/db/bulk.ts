import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from './client.ts';
import type { PlainRow } from './plainRows.ts';

// These helpers send one parameter, whatever the row count. Drizzle's `values` and `inArray` send
// one for each value, which is slower and fails past PostgreSQL's 65,535 parameters.

export function matchAny(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} = ANY(${sql.param(values)})`;
}

/** Builds a FROM item named `source`, with the table's columns under their property names. */
function buildRowSource<Table extends PgTable>(table: Table, rows: PlainRow<Table>[]): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS source(${sql.raw(definitions.join(', '))})`;
}

export async function insertRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: PlainRow<Table>[],
  options: { ignoreConflicts?: boolean } = {},
): Promise<void> {
  if (rows.length === 0) return;
  const insert = db.insert(table).select(sql`SELECT * FROM ${buildRowSource(table, rows)}`);
  await (options.ignoreConflicts ? insert.onConflictDoNothing() : insert);
}

/** Overwrites every column of the rows whose `id` matches. */
export async function updateRows<Table extends PgTable & { id: PgColumn }>(
  db: Queryable,
  table: Table,
  rows: PlainRow<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${column.name}" = source."${key}"`,
  );
  await db.execute(sql`
    UPDATE ${table} SET ${sql.raw(assignments.join(', '))}
    FROM ${buildRowSource(table, rows)}
    WHERE ${table.id} = source.id
  `);
}
