import { rmSync } from 'node:fs';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@/lib/platform';

/** Real SQLite, with its files in `directory`. */
export function createNodeSqlDriver(directory: string): SqlDriver {
  return {
    async open(name) {
      const database = new SqliteDatabase(path.join(directory, name));
      return {
        async execute(script) {
          database.exec(script);
        },
        async query(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.reader) {
            return statement.raw().all(parameters) as SqlValue[][];
          }
          statement.run(parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },
    async delete(name) {
      rmSync(path.join(directory, name));
    },
  };
}
