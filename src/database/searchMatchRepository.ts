import type { SaveFilter } from '@/types/saveFilter';
import type { SqlExecutor } from '@/types/sql';
import { TRIGRAM_LENGTH } from '@/utils/search/indexText';
import { buildMatchExpression, buildTitleExpression } from '@/utils/search/matchExpressions';

import { buildFilterCondition } from './buildFilterCondition';
import { selectValues } from './rows';

export interface SearchCriteria {
  terms: readonly string[];
  filter: SaveFilter;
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

// Each term scores by its best match. Unlike with bm25, no other fields can outweigh a title.
const RELEVANCE = `(
  SELECT sum(CASE
    WHEN instr(title, ' ' || term.value) THEN 2000
    WHEN instr(title, term.value) AND length(term.value) >= ${TRIGRAM_LENGTH} THEN 1000
    WHEN instr(saveSearch.takeaway || moments, ' ' || term.value) THEN 3
    WHEN instr(saveSearch.note || checklist || results, ' ' || term.value) THEN 2
    WHEN instr(topics || source, ' ' || term.value) THEN 1
    ELSE 0 END)
  FROM json_each(?) AS term)`;

export async function countMatches(
  executor: SqlExecutor,
  { terms, filter }: SearchCriteria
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

/** Returns the `limit` most relevant matches. Of two equal matches, the one added later is first. */
export function listRankedSaveIds(
  executor: SqlExecutor,
  { terms, filter }: SearchCriteria,
  limit: number
): Promise<string[]> {
  const condition = buildFilterCondition(filter);
  return selectValues<string>(
    executor,
    `SELECT id AS value ${FROM_MATCHES} AND ${condition.sql}
     ORDER BY ${RELEVANCE} DESC, searchRowId DESC LIMIT ?`,
    [buildMatchExpression(terms), ...condition.parameters, JSON.stringify(terms), limit]
  );
}

/**
 * Returns the start of `listRankedSaveIds` that has the highest possible relevance. It stops after
 * `limit` index entries instead of scoring every match.
 */
export function listTitleMatchSaveIds(
  executor: SqlExecutor,
  { terms, filter }: SearchCriteria,
  limit: number
): Promise<string[]> {
  const condition = buildFilterCondition(filter);
  return selectValues<string>(
    executor,
    `SELECT id AS value ${FROM_MATCHES} AND ${condition.sql} ORDER BY saveSearch.rowid DESC LIMIT ?`,
    [buildTitleExpression(terms), ...condition.parameters, limit]
  );
}
