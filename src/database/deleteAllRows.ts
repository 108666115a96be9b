import type { SqlExecutor } from '@/types/sql';

/** The other tables are emptied by cascade. */
const ROOT_TABLES = ['saveSearch', 'save', 'topic', 'tryList', 'recentSearch'];

export async function deleteAllRows(transaction: SqlExecutor): Promise<void> {
  for (const table of ROOT_TABLES) await transaction.run(`DELETE FROM ${table}`);
}
