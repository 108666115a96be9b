import type { SaveFilter } from '@/types/saveFilter';
import type { SqlExecutor } from '@/types/sql';
import { isShortTerm } from '@/utils/search/indexText';
import { buildMatchExpression, buildTitleExpression } from '@/utils/search/matchExpressions';

import { buildFilterCondition } from './buildFilterCondition';
import { selectValues } from './rows';

export interface SearchCriteria {
  terms: readonly string[];
  filter: SaveFilter;
}

interface RankedMatches {
  saveIds: string[];
  /** The saves that are left out only because they are archived. */
  hiddenArchivedCount: number;
}

// CROSS JOIN fixes the join order: the reverse would run the full-text query once for each save.
const FROM_MATCHES = `
  FROM saveSearch CROSS JOIN save ON save.searchRowId = saveSearch.rowid
  WHERE saveSearch MATCH ?`;

/**
 * Scores the term in parameter `termIndex + 1` by its best match. Unlike with bm25, no other
 * fields can outweigh a title.
 */
function buildTermScore(term: string, termIndex: number): string {
  const parameter = `?${termIndex + 1}`;
  const wordStart = `' ' || ${parameter}`;
  return `CASE
    WHEN instr(title, ${wordStart}) THEN 2000
    WHEN ${isShortTerm(term) ? 'false' : `instr(title, ${parameter})`} THEN 1000
    WHEN instr(saveSearch.takeaway || moments, ${wordStart}) THEN 3
    WHEN instr(saveSearch.note || checklist || results, ${wordStart}) THEN 2
    WHEN instr(topics || source, ${wordStart}) THEN 1
    ELSE 0 END`;
}

/** Returns the index rows that contain all of `terms`; with a negative `limit`, every one. */
export async function listMatchRowIds(
  executor: SqlExecutor,
  terms: readonly string[],
  limit = -1
): Promise<number[]> {
  const [rowIdsJson = '[]'] = await selectValues<string>(
    executor,
    `SELECT json_group_array(rowid) AS value
     FROM (SELECT rowid FROM saveSearch WHERE saveSearch MATCH ? LIMIT ?)`,
    [buildMatchExpression(terms), limit]
  );
  return JSON.parse(rowIdsJson);
}

/** Filters `rowIds` and sorts them by relevance. Of two equal matches, the later save is first. */
export async function rankMatches(
  executor: SqlExecutor,
  { terms, filter }: SearchCriteria,
  rowIds: readonly number[]
): Promise<RankedMatches> {
  const hidesArchived = filter.archived === 'exclude';
  const isHidden = hidesArchived ? 'archived' : 'false';
  const condition = buildFilterCondition(
    hidesArchived ? { ...filter, archived: 'include' } : filter
  );
  const relevance = terms.map(buildTermScore).join(' + ');
  const [row] = await executor.selectAll<{ saveIdsJson: string; hiddenArchivedCount: number }>(
    `SELECT
       json_group_array(save.id ORDER BY ${relevance} DESC, searchRowId DESC)
         FILTER (WHERE NOT ${isHidden}) AS saveIdsJson,
       COUNT(*) FILTER (WHERE ${isHidden}) AS hiddenArchivedCount
     FROM json_each(?) AS matched
       CROSS JOIN save ON searchRowId = matched.value
       CROSS JOIN saveSearch ON saveSearch.rowid = searchRowId
     WHERE ${condition.sql}`,
    [...terms, JSON.stringify(rowIds), ...condition.parameters]
  );
  const { saveIdsJson = '[]', hiddenArchivedCount = 0 } = row ?? {};
  return { saveIds: JSON.parse(saveIdsJson), hiddenArchivedCount };
}

/** Counts the matches, but stops at `maxCount`. */
export async function countMatches(
  executor: SqlExecutor,
  { terms, filter }: SearchCriteria,
  maxCount: number
): Promise<number> {
  const condition = buildFilterCondition(filter);
  const [matchCount = 0] = await selectValues<number>(
    executor,
    `SELECT COUNT(*) AS value FROM (SELECT 1 ${FROM_MATCHES} AND ${condition.sql} LIMIT ?)`,
    [buildMatchExpression(terms), ...condition.parameters, maxCount]
  );
  return matchCount;
}

/**
 * Returns the start of `rankMatches` that has the highest possible relevance. It stops after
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
