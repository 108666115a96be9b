import type { SqlExecutor } from '@/types/sql';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';
import { buildIndexText, buildInitialsText, listJoinedSpellings } from '@/utils/search/indexText';
import type { SearchField, SearchFieldName } from '@/utils/search/searchTypes';
import { extractSearchWords } from '@/utils/text/extractSearchWords';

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

const BODY_COLUMNS = [...new Set(Object.values(COLUMN_BY_FIELD))].filter(name => name !== 'title');
const INDEX_COLUMNS = ['rowid', 'titleInitials', 'bodyInitials', 'title', ...BODY_COLUMNS];
const INSERT_INDEX_ROWS = `INSERT OR REPLACE ${buildJsonInsert('saveSearch', INDEX_COLUMNS)}`;

function extractColumnWords(fields: readonly SearchField[], column: string): string[] {
  const text = fields
    .filter(field => COLUMN_BY_FIELD[field.name] === column)
    .map(field => field.text)
    .join(' ');
  // A host is not one word: joined, `youtube.com` would match `eco`.
  const joinedSpellings = column === 'source' ? [] : listJoinedSpellings(text);
  // Ranking ignores how often a word occurs, so repeats would only enlarge the index.
  return [...new Set(extractSearchWords([text, ...joinedSpellings].join(' ')))];
}

function buildIndexRow({ searchRowId, fields }: SearchDocument): (number | string)[] {
  const titleWords = extractColumnWords(fields, 'title');
  const bodyWordLists = BODY_COLUMNS.map(column => extractColumnWords(fields, column));
  return [
    searchRowId,
    buildInitialsText(titleWords),
    buildInitialsText(bodyWordLists.flat()),
    buildIndexText(titleWords),
    ...bodyWordLists.map(buildIndexText),
  ];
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
