import { VAULT_PAGE_SIZE } from '@/constants/limits';
import type { SaveSummary } from '@/types/save';
import type { SaveFilter, SortOrder } from '@/types/saveFilter';
import type { SqlExecutor, SqlValue } from '@/types/sql';

import { buildFilterCondition } from './buildFilterCondition';
import { countRows, IN_JSON_ARRAY, selectValues } from './rows';

/** The last save of the previous page. */
export type PageCursor = Pick<SaveSummary, 'createdAt' | 'id'>;

type SummaryRow = Omit<SaveSummary, 'favourite' | 'archived'> & {
  favourite: number;
  archived: number;
};

const EXCERPT_LENGTH = 160;

const SELECT_SUMMARIES = `
  SELECT id, url, sourceKind, contentType, originalTitle, personalTitle, creator, imageUrl,
    purpose, favourite, viewStatus, archived, createdAt,
    substr(iif(takeaway = '', note, takeaway), 1, ${EXCERPT_LENGTH}) AS excerpt,
    (SELECT COUNT(*) FROM moment WHERE saveId = save.id) AS momentCount,
    (SELECT COUNT(*) FROM checklistItem WHERE saveId = save.id) AS checklistItemCount,
    (SELECT COUNT(*) FROM checklistItem WHERE saveId = save.id AND done) AS doneChecklistItemCount
  FROM save`;

const SORT_SQL: Record<SortOrder, { comparison: string; direction: string }> = {
  newest: { comparison: '<', direction: 'DESC' },
  oldest: { comparison: '>', direction: 'ASC' },
};

async function selectSummaries(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[]
): Promise<SaveSummary[]> {
  const rows = await executor.selectAll<SummaryRow>(`${SELECT_SUMMARIES} ${clauses}`, parameters);
  return rows.map(row => ({
    ...row,
    favourite: row.favourite === 1,
    archived: row.archived === 1,
  }));
}

/** Returns up to VAULT_PAGE_SIZE saves that follow `cursor`; the first page when it is null. */
export function listSavePage(
  executor: SqlExecutor,
  filter: SaveFilter,
  sortOrder: SortOrder,
  cursor: PageCursor | null
): Promise<SaveSummary[]> {
  const condition = buildFilterCondition(filter);
  const { comparison, direction } = SORT_SQL[sortOrder];
  const cursorSql = cursor ? `AND (createdAt, id) ${comparison} (?, ?)` : '';
  const cursorParameters = cursor ? [cursor.createdAt, cursor.id] : [];

  return selectSummaries(
    executor,
    `WHERE ${condition.sql} ${cursorSql}
     ORDER BY createdAt ${direction}, id ${direction} LIMIT ${VAULT_PAGE_SIZE}`,
    [...condition.parameters, ...cursorParameters]
  );
}

/** Returns the summaries of `saveIds` by id. An unknown id has no entry. */
export async function getSaveSummaries(
  executor: SqlExecutor,
  saveIds: readonly string[]
): Promise<Map<string, SaveSummary>> {
  const summaries = await selectSummaries(executor, `WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(saveIds),
  ]);
  return new Map(summaries.map(summary => [summary.id, summary]));
}

export function countSaves(executor: SqlExecutor, filter: SaveFilter): Promise<number> {
  const condition = buildFilterCondition(filter);
  return countRows(executor, 'save', `WHERE ${condition.sql}`, condition.parameters);
}

/** Returns the id of every save that matches `filter`, newest first. */
export function listSaveIds(executor: SqlExecutor, filter: SaveFilter): Promise<string[]> {
  const condition = buildFilterCondition(filter);
  const sql = `SELECT id AS value FROM save WHERE ${condition.sql} ORDER BY createdAt DESC, id DESC`;
  return selectValues<string>(executor, sql, condition.parameters);
}
