import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/lib/platform';

/** Uses only expo-sqlite's asynchronous API, which runs statements off the JavaScript thread. */
export const sqlDriver: SqlDriver = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      execute: (script) => database.execAsync(script),
      async query(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters);
          return (await result.getAllAsync()) as SqlValue[][];
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};
