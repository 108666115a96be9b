import type { SaveFilter } from '@/types/saveFilter';
import type { SqlExecutor } from '@/types/sql';
import { buildMatchExpression, buildRankExpressions } from '@/utils/search/matchExpressions';

import { buildFilterCondition } from './buildFilterCondition';
import { selectValues } from './rows';

export interface MatchCounts {
  matchCount: number;
  /** The saves that are left out only because they are archived. */
  hiddenArchivedCount: number;
}

// CROSS JOIN fixes the join order: the reverse would run the full-text query once for each save.
const FROM_MATCHES = `
  FROM saveSearch CROSS JOIN save ON save.searchRowId = saveSearch.rowid
  WHERE saveSearch MATCH ?`;

export async function countMatches(
  executor: SqlExecutor,
  terms: readonly string[],
  filter: SaveFilter
): Promise<MatchCounts> {
  const hidesArchived = filter.archived === 'exclude';
  const condition = buildFilterCondition(
    hidesArchived ? { ...filter, archived: 'include' } : filter
  );
  const [row] = await executor.selectAll<{ totalCount: number; archivedCount: number }>(
    `SELECT COUNT(*) AS totalCount, COUNT(*) FILTER (WHERE archived) AS archivedCount
     ${FROM_MATCHES} AND ${condition.sql}`,
    [buildMatchExpression(terms), ...condition.parameters]
  );
  const { totalCount = 0, archivedCount = 0 } = row ?? {};
  const hiddenArchivedCount = hidesArchived ? archivedCount : 0;
  return { matchCount: totalCount - hiddenArchivedCount, hiddenArchivedCount };
}

/** Returns the ids of the best `limit` matches. Of two equal matches, the one added later is first. */
export async function listMatchingSaveIds(
  executor: SqlExecutor,
  terms: readonly string[],
  filter: SaveFilter,
  limit: number
): Promise<string[]> {
  const condition = buildFilterCondition(filter);
  // FTS5 yields this order itself, so each statement stops after `limit` rows.
  const sql = `SELECT id AS value ${FROM_MATCHES} AND ${condition.sql}
    ORDER BY saveSearch.rowid DESC LIMIT ?`;
  const saveIds = new Set<string>();

  for (const expression of buildRankExpressions(terms)) {
    if (saveIds.size >= limit) break;
    const parameters = [expression, ...condition.parameters, limit];
    for (const saveId of await selectValues<string>(executor, sql, parameters)) saveIds.add(saveId);
  }
  return [...saveIds].slice(0, limit);
}
