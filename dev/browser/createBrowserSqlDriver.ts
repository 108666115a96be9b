import sqliteWasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';

import type { SqlDriver } from '@/types/sql';
import { createWasmConnection, loadSqlite } from '@dev/fakes/wasmSqlite';

import { fetchAssetBytes } from './browserAssets';

const DATABASE_PATH = '/knackmark.db';

/** Runs SQLite in memory, and copies the database into `files` after each commit. */
export async function createBrowserSqlDriver(files: Map<string, Uint8Array>): Promise<SqlDriver> {
  const { capi, oo1 } = await loadSqlite(await fetchAssetBytes(sqliteWasm));
  const storedBytes = files.get(DATABASE_PATH);
  if (storedBytes) capi.sqlite3_js_posix_create_file(DATABASE_PATH, storedBytes);

  const database = new oo1.DB(DATABASE_PATH);
  const handleCommit = (): number => {
    // The hook runs inside the commit, where the database cannot be read.
    queueMicrotask(() => files.set(DATABASE_PATH, capi.sqlite3_js_db_export(database)));
    return capi.SQLITE_OK;
  };
  capi.sqlite3_commit_hook(database, handleCommit, 0);

  return { openConnection: async () => createWasmConnection(database) };
}
