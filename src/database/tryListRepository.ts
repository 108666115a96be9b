import type { SqlExecutor } from '@/types/sql';
import {
  type OutcomeCounts,
  type TryList,
  tryListSchema,
  type TryListSummary,
} from '@/types/tryList';

import { insertRows, selectValues } from './rows';
import { reindexSaves } from './searchIndex';

export type TryListChanges = Partial<Pick<TryList, 'name' | 'status' | 'resultNote'>>;

interface SummaryRow extends TryList {
  outcomeCountsJson: string;
  coverSavesJson: string;
}

const COVER_SAVE_COUNT = 2;
const ZERO_COUNTS: OutcomeCounts = { Planned: 0, Tried: 0, Worked: 0, DidntWork: 0, Skipped: 0 };

const SELECT_SUMMARIES = `
  SELECT id, name, status, resultNote, createdAt,
    (SELECT json_group_object(outcome, entryCount) FROM (
      SELECT outcome, COUNT(*) AS entryCount FROM tryEntry
      WHERE tryListId = tryList.id GROUP BY outcome
    )) AS outcomeCountsJson,
    (SELECT json_group_array(json_object('imageUrl', imageUrl, 'sourceKind', sourceKind)) FROM (
      SELECT saveId FROM tryEntry
      WHERE tryListId = tryList.id ORDER BY position LIMIT ${COVER_SAVE_COUNT}
    ) CROSS JOIN save ON save.id = saveId) AS coverSavesJson
  FROM tryList`;

function parseSummaryRow({
  outcomeCountsJson,
  coverSavesJson,
  ...tryList
}: SummaryRow): TryListSummary {
  return {
    ...tryList,
    outcomeCounts: { ...ZERO_COUNTS, ...JSON.parse(outcomeCountsJson) },
    coverSaves: JSON.parse(coverSavesJson),
  };
}

/** Returns the active, then the paused, then the completed lists, each newest first. */
export async function listTryListSummaries(executor: SqlExecutor): Promise<TryListSummary[]> {
  const rows = await executor.selectAll<SummaryRow>(
    `${SELECT_SUMMARIES}
     ORDER BY CASE status WHEN 'Active' THEN 0 WHEN 'Paused' THEN 1 ELSE 2 END, createdAt DESC, id`
  );
  return rows.map(parseSummaryRow);
}

export async function findTryListSummary(
  executor: SqlExecutor,
  tryListId: string
): Promise<TryListSummary | null> {
  const [row] = await executor.selectAll<SummaryRow>(`${SELECT_SUMMARIES} WHERE id = ?`, [
    tryListId,
  ]);
  return row ? parseSummaryRow(row) : null;
}

export async function createTryList(
  executor: SqlExecutor,
  fields: Pick<TryList, 'id' | 'name' | 'createdAt'>
): Promise<TryList> {
  const tryList = tryListSchema.parse({ ...fields, status: 'Active', resultNote: '' });
  await insertRows(executor, 'tryList', [tryList]);
  return tryList;
}

/** No field of a list is searchable, so this needs no reindexing. */
export async function updateTryList(
  executor: SqlExecutor,
  tryListId: string,
  changes: TryListChanges
): Promise<void> {
  const { name = null, status = null, resultNote = null } = tryListSchema.partial().parse(changes);
  await executor.run(
    `UPDATE tryList
     SET name = ifnull(?, name), status = ifnull(?, status), resultNote = ifnull(?, resultNote)
     WHERE id = ?`,
    [name, status, resultNote, tryListId]
  );
}

/** Deletes the list and its entries. Their saves remain. */
export async function deleteTryList(transaction: SqlExecutor, tryListId: string): Promise<void> {
  const saveIdsWithResults = await selectValues<string>(
    transaction,
    "SELECT saveId AS value FROM tryEntry WHERE tryListId = ? AND resultNote != ''",
    [tryListId]
  );
  await transaction.run('DELETE FROM tryList WHERE id = ?', [tryListId]);
  await reindexSaves(transaction, saveIdsWithResults);
}
