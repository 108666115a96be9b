import type { SqlExecutor } from '@/types/sql';
import type { ContentCounts } from '@/types/transfer';

import { countRows, IN_JSON_ARRAY } from './rows';

/** Counts the saves with `saveIds`, their Topics and their attachments. */
export async function countSaveContent(
  executor: SqlExecutor,
  saveIds: readonly string[]
): Promise<ContentCounts> {
  const parameters = [JSON.stringify(saveIds)];
  const childClause = `WHERE saveId ${IN_JSON_ARRAY}`;
  const topicClause = `WHERE id IN (SELECT topicId FROM saveTopic ${childClause})`;
  return {
    saveCount: await countRows(executor, 'save', `WHERE id ${IN_JSON_ARRAY}`, parameters),
    topicCount: await countRows(executor, 'topic', topicClause, parameters),
    attachmentCount: await countRows(executor, 'attachment', childClause, parameters),
  };
}
