import pLimit from 'p-limit';

import type { Database, SqlConnection, SqlDriver, SqlExecutor } from '@/types/sql';

import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
`;

async function executeTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not hide `error`.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.selectAll<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`Schema version ${storedVersion} is newer than supported ${MIGRATIONS.length}`);
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await executeTransaction(connection, () =>
      connection.execute(`${migration} PRAGMA user_version = ${index + 1};`)
    );
  }
}

/** Opens and migrates the database. A failure leaves the stored file as it was. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const connection = await driver.openConnection();
  await connection.execute(CONNECTION_PRAGMAS);
  await applyMigrations(connection);

  // Reads queue too: on a shared connection they would otherwise see uncommitted rows.
  const enqueue = pLimit(1);
  const executor: SqlExecutor = {
    run: (sql, parameters = []) => connection.run(sql, parameters),
    selectAll: (sql, parameters = []) => connection.selectAll(sql, parameters),
  };

  return {
    run: (sql, parameters) => enqueue(() => executor.run(sql, parameters)),
    selectAll: (sql, parameters) => enqueue(() => executor.selectAll(sql, parameters)),
    runInTransaction: callback =>
      enqueue(() => executeTransaction(connection, () => callback(executor))),
  };
}
