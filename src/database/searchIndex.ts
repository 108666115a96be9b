import type { SqlExecutor } from '@/types/sql';
import { groupByKey } from '@/utils/collections/groupByKey';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';
import { buildIndexText, listJoinedSpellings } from '@/utils/search/indexText';
import type { SearchFieldName } from '@/utils/search/searchTypes';

import { buildJsonInsert, IN_JSON_ARRAY, ROW_BATCH_SIZE } from './rows';
import { listSearchDocuments, type SearchDocument } from './searchDocumentRepository';

const COLUMN_BY_FIELD: Record<SearchFieldName, string> = {
  title: 'title',
  originalTitle: 'title',
  note: 'note',
  takeaway: 'takeaway',
  checklist: 'checklist',
  moment: 'moments',
  topic: 'topics',
  link: 'source',
  creator: 'source',
  result: 'results',
};

const SEARCH_COLUMNS = [...new Set(Object.values(COLUMN_BY_FIELD))];

const INSERT_INDEX_ROWS = `INSERT OR REPLACE ${buildJsonInsert('saveSearch', ['rowid', ...SEARCH_COLUMNS])}`;

function buildIndexRow({ searchRowId, fields }: SearchDocument): (number | string)[] {
  const fieldsByColumn = groupByKey(fields, field => COLUMN_BY_FIELD[field.name]);
  const columnTexts = SEARCH_COLUMNS.map(column => {
    const texts = fieldsByColumn.get(column)?.map(field => field.text) ?? [];
    // A host is not one word: joined, `youtube.com` would match `eco`.
    const joinedSpellings = column === 'source' ? [] : texts.flatMap(listJoinedSpellings);
    return buildIndexText([...texts, ...joinedSpellings]);
  });
  return [searchRowId, ...columnTexts];
}

/** Rebuilds the index rows of `saveIds`. Every write to searchable text ends with this call. */
export async function reindexSaves(
  transaction: SqlExecutor,
  saveIds: readonly string[]
): Promise<void> {
  for (const batch of splitIntoBatches(saveIds, ROW_BATCH_SIZE)) {
    const documents = await listSearchDocuments(transaction, batch);
    // FTS5 flushes its write buffer whenever a rowid is lower than the previous one.
    documents.sort((first, second) => first.searchRowId - second.searchRowId);
    await transaction.run(INSERT_INDEX_ROWS, [JSON.stringify(documents.map(buildIndexRow))]);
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
