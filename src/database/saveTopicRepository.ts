import type { SqlExecutor } from '@/types/sql';

import { IN_JSON_ARRAY, selectValues } from './rows';
import { reindexSaves } from './searchIndex';

/** Returns the number of saves added. Unknown ids and existing members are skipped. */
export async function addSavesToTopic(
  transaction: SqlExecutor,
  topicId: string,
  saveIds: readonly string[]
): Promise<number> {
  const addedSaveIds = await selectValues<string>(
    transaction,
    `INSERT INTO saveTopic (saveId, topicId) SELECT id, ? FROM save WHERE id ${IN_JSON_ARRAY}
     ON CONFLICT DO NOTHING RETURNING saveId AS value`,
    [topicId, JSON.stringify(saveIds)]
  );
  await reindexSaves(transaction, addedSaveIds);
  return addedSaveIds.length;
}

export async function removeSaveFromTopic(
  transaction: SqlExecutor,
  topicId: string,
  saveId: string
): Promise<void> {
  await transaction.run('DELETE FROM saveTopic WHERE topicId = ? AND saveId = ?', [
    topicId,
    saveId,
  ]);
  await reindexSaves(transaction, [saveId]);
}
