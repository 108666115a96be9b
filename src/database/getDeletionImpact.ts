import type { SqlExecutor } from '@/types/sql';

import { countRows, IN_JSON_ARRAY, selectValues } from './rows';

/** What is lost together with a set of saves. */
export interface DeletionImpact {
  attachmentCount: number;
  tryListNames: string[];
}

export async function getDeletionImpact(
  executor: SqlExecutor,
  saveIds: readonly string[]
): Promise<DeletionImpact> {
  const parameters = [JSON.stringify(saveIds)];

  return {
    attachmentCount: await countRows(
      executor,
      'attachment',
      `WHERE saveId ${IN_JSON_ARRAY}`,
      parameters
    ),
    tryListNames: await selectValues<string>(
      executor,
      `SELECT name AS value FROM tryList
       WHERE id IN (SELECT tryListId FROM tryEntry WHERE saveId ${IN_JSON_ARRAY})
       ORDER BY createdAt`,
      parameters
    ),
  };
}
