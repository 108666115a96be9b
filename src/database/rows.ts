import type { SqlExecutor, SqlValue } from '@/types/sql';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';

import { getBooleanColumnNames, getColumnNames, type TableName, type TableRow } from './tables';

/** Rows for each statement: few native round trips, with a bounded parameter size. */
export const ROW_BATCH_SIZE = 500;

/** Tests membership in one parameter that holds a JSON array, so any length is one statement. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Builds an INSERT whose one parameter is a JSON array of rows, each an array of column values. */
export function buildJsonInsert(table: string, columnNames: readonly string[]): string {
  const values = columnNames.map((_, index) => `value ->> ${index}`);
  return `INTO ${table} (${columnNames.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`;
}

async function writeRows(
  executor: SqlExecutor,
  table: TableName,
  rows: readonly Record<string, unknown>[],
  conflictClause: string
): Promise<void> {
  const columnNames = getColumnNames(table);
  // Without a WHERE clause SQLite parses ON CONFLICT as a join constraint.
  const sql = `INSERT ${buildJsonInsert(table, columnNames)} WHERE true ${conflictClause}`;
  for (const batch of splitIntoBatches(rows, ROW_BATCH_SIZE)) {
    const values = batch.map(row => columnNames.map(columnName => row[columnName]));
    await executor.run(sql, [JSON.stringify(values)]);
  }
}

/** Inserts `rows` in batches. Rejects on a key conflict. */
export function insertRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  rows: readonly TableRow<Table>[]
): Promise<void> {
  return writeRows(executor, table, rows, '');
}

/** Inserts `rows` in batches, and updates those whose key exists. */
export function upsertRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  rows: readonly TableRow<Table>[]
): Promise<void> {
  const assignments = getColumnNames(table)
    .filter(columnName => columnName !== 'id')
    .map(columnName => `${columnName} = excluded.${columnName}`);
  return writeRows(executor, table, rows, `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`);
}

/** Selects whole rows. `clauses` is the SQL that follows `FROM table`. */
export async function selectRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  clauses = '',
  parameters: readonly SqlValue[] = []
): Promise<TableRow<Table>[]> {
  const sql = `SELECT ${getColumnNames(table).join(', ')} FROM ${table} ${clauses}`;
  const rows = await executor.selectAll<Record<string, unknown>>(sql, parameters);
  for (const columnName of getBooleanColumnNames(table)) {
    for (const row of rows) row[columnName] = row[columnName] === 1;
  }
  // The selected columns are exactly the properties of the table's schema.
  return rows as TableRow<Table>[];
}

/** Runs a query that selects one column named `value`, and returns that column. */
export async function selectValues<Value extends SqlValue>(
  executor: SqlExecutor,
  sql: string,
  parameters: readonly SqlValue[] = []
): Promise<Value[]> {
  const rows = await executor.selectAll<{ value: Value }>(sql, parameters);
  return rows.map(row => row.value);
}

/** Counts rows. `clauses` is the SQL that follows `FROM table`. */
export async function countRows(
  executor: SqlExecutor,
  table: TableName,
  clauses = '',
  parameters: readonly SqlValue[] = []
): Promise<number> {
  const sql = `SELECT COUNT(*) AS value FROM ${table} ${clauses}`;
  const [rowCount = 0] = await selectValues<number>(executor, sql, parameters);
  return rowCount;
}
