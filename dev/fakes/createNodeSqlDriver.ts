import { readFileSync } from 'node:fs';

import type { SqlConnection, SqlDriver } from '@/types/sql';

import { createWasmConnection, loadSqlite } from './wasmSqlite';

const WASM_BINARY = readFileSync(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));

/** An in-memory database for tests and benchmarks. It keeps its content when opened again. */
export function createNodeSqlDriver(): SqlDriver {
  let connection: SqlConnection | undefined;

  return {
    async openConnection() {
      const sqlite = await loadSqlite(WASM_BINARY);
      connection ??= createWasmConnection(new sqlite.oo1.DB(':memory:'));
      return connection;
    },
  };
}
