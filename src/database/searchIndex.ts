import type { Save } from '@/types/save';
import type { SqlExecutor } from '@/types/sql';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayHost } from '@/utils/links/getDisplayHost';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { extractSearchWords } from '@/utils/text/extractSearchWords';

import { buildJsonInsert, IN_JSON_ARRAY, ROW_BATCH_SIZE } from './rows';

const SEARCH_COLUMNS = [
  'title',
  'note',
  'takeaway',
  'checklist',
  'moments',
  'topics',
  'source',
  'results',
] as const;

interface SearchSourceRow extends Pick<
  Save,
  'url' | 'personalTitle' | 'originalTitle' | 'creator' | 'note' | 'takeaway'
> {
  searchRowId: number;
  checklist: string | null;
  moments: string | null;
  topics: string | null;
  results: string | null;
}

const SELECT_SOURCE_ROWS = `
  SELECT searchRowId, url, personalTitle, originalTitle, creator, note, takeaway,
    (SELECT group_concat(text, ' ' ORDER BY position) FROM checklistItem
      WHERE saveId = save.id) AS checklist,
    (SELECT group_concat(label, ' ' ORDER BY seconds) FROM moment
      WHERE saveId = save.id) AS moments,
    (SELECT group_concat(name, ' ' ORDER BY name) FROM saveTopic JOIN topic ON topic.id = topicId
      WHERE saveId = save.id) AS topics,
    (SELECT group_concat(resultNote, ' ' ORDER BY tryListId) FROM tryEntry
      WHERE saveId = save.id) AS results
  FROM save WHERE id ${IN_JSON_ARRAY}
  -- FTS5 flushes its write buffer whenever a rowid is lower than the previous one.
  ORDER BY searchRowId`;

const INSERT_INDEX_ROWS = `INSERT OR REPLACE ${buildJsonInsert('saveSearch', ['rowid', ...SEARCH_COLUMNS])}`;

/** Each word gets a leading space, so that a query can tell the start of a word from its middle. */
function buildIndexText(text: string | null): string {
  const words = extractSearchWords(text ?? '');
  return words.length === 0 ? '' : ` ${words.join(' ')}`;
}

function buildIndexRow(row: SearchSourceRow): (number | string)[] {
  const sourceTitle = getDisplayTitle({ ...row, personalTitle: null });
  const texts = {
    ...row,
    title: `${row.personalTitle ?? ''} ${sourceTitle}`,
    source: `${getDisplayCreator(row)} ${getDisplayHost(row.url)}`,
  };
  return [row.searchRowId, ...SEARCH_COLUMNS.map(column => buildIndexText(texts[column]))];
}

/** Rebuilds the index rows of `saveIds`. Every write to searchable text ends with this call. */
export async function reindexSaves(
  transaction: SqlExecutor,
  saveIds: readonly string[]
): Promise<void> {
  for (const batch of splitIntoBatches(saveIds, ROW_BATCH_SIZE)) {
    const rows = await transaction.selectAll<SearchSourceRow>(SELECT_SOURCE_ROWS, [
      JSON.stringify(batch),
    ]);
    await transaction.run(INSERT_INDEX_ROWS, [JSON.stringify(rows.map(buildIndexRow))]);
  }
}

/** Must run before the saves are deleted, because it finds the index rows through them. */
export function deleteIndexRows(
  transaction: SqlExecutor,
  saveIds: readonly string[]
): Promise<void> {
  return transaction.run(
    `DELETE FROM saveSearch WHERE rowid IN (SELECT searchRowId FROM save WHERE id ${IN_JSON_ARRAY})`,
    [JSON.stringify(saveIds)]
  );
}
