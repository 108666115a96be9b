import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/types/sql';

const DATABASE_FILE_NAME = 'knackmark.db';

export const deviceSqlDriver: SqlDriver = {
  async openConnection() {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME, {
      // The default finalises FTS5's internal statements twice on close, which crashes the process.
      finalizeUnusedStatementsBeforeClosing: false,
      // Android can mount two roots at once; on a cached connection their transactions would mix.
      useNewConnection: true,
    });

    return {
      execute: sql => database.execAsync(sql),
      async run(sql, parameters) {
        await database.runAsync(sql, [...parameters]);
      },
      selectAll: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    };
  },
};
