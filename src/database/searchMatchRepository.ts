import type { SaveFilter } from '@/types/saveFilter';
import type { SqlExecutor } from '@/types/sql';
import { buildMatchExpression, buildRankExpressions } from '@/utils/search/matchExpressions';

import { buildFilterCondition } from './buildFilterCondition';
import type { PageCursor } from './saveSummaryRepository';

/** A matching save's sort key. The last match of a page is the cursor of the next page. */
export interface SearchMatch extends PageCursor {
  /** An index into the result of buildRankExpressions. */
  rank: number;
}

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

/** Returns up to `limit` matches that follow `cursor`, by rank and then newest first. */
export async function listMatches(
  executor: SqlExecutor,
  terms: readonly string[],
  filter: SaveFilter,
  { cursor, limit }: { cursor: SearchMatch | null; limit: number }
): Promise<SearchMatch[]> {
  const condition = buildFilterCondition(filter);
  const matches: SearchMatch[] = [];

  for (const [rank, expression] of buildRankExpressions(terms).entries()) {
    if (matches.length === limit) break;
    if (cursor && rank < cursor.rank) continue;

    const cursorParameters = rank === cursor?.rank ? [cursor.createdAt, cursor.id] : [];
    const cursorSql = cursorParameters.length > 0 ? 'AND (createdAt, id) < (?, ?)' : '';
    const rows = await executor.selectAll<PageCursor>(
      `SELECT createdAt, id ${FROM_MATCHES} AND ${condition.sql} ${cursorSql}
       ORDER BY createdAt DESC, id DESC LIMIT ?`,
      [expression, ...condition.parameters, ...cursorParameters, limit - matches.length]
    );
    matches.push(...rows.map(row => ({ ...row, rank })));
  }
  return matches;
}
