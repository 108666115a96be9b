import type { SqlExecutor } from '@/types/sql';
import type { VaultCounts } from '@/types/vaultCounts';

import { countRows } from './rows';

export async function getVaultCounts(executor: SqlExecutor): Promise<VaultCounts> {
  return {
    saveCount: await countRows(executor, 'save'),
    archivedSaveCount: await countRows(executor, 'save', 'WHERE archived = 1'),
    topicCount: await countRows(executor, 'topic'),
    tryListCount: await countRows(executor, 'tryList'),
    activeTryListCount: await countRows(executor, 'tryList', "WHERE status = 'Active'"),
  };
}
