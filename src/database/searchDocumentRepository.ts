import type { Save } from '@/types/save';
import type { Moment } from '@/types/saveChildren';
import type { SqlExecutor } from '@/types/sql';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { getReadableLink } from '@/utils/search/getReadableLink';
import type { SearchField, SearchFieldName } from '@/utils/search/searchTypes';

import { IN_JSON_ARRAY, selectValues } from './rows';

export interface SearchDocument {
  saveId: string;
  searchRowId: number;
  /** In the order in which a result prefers to show them. */
  fields: SearchField[];
}

interface DocumentRow extends Pick<
  Save,
  'id' | 'url' | 'sourceKind' | 'personalTitle' | 'originalTitle' | 'creator' | 'note' | 'takeaway'
> {
  searchRowId: number;
  moments: Pick<Moment, 'id' | 'label' | 'seconds'>[];
  checklistTexts: string[];
  resultNotes: string[];
  topicNames: string[];
}

// One JSON value for each save, because the driver converts every value separately.
const SELECT_DOCUMENT_ROWS = `
  SELECT json_object(
    'id', id, 'searchRowId', searchRowId, 'url', url, 'sourceKind', sourceKind,
    'personalTitle', personalTitle, 'originalTitle', originalTitle, 'creator', creator,
    'note', note, 'takeaway', takeaway,
    'moments', (SELECT json_group_array(json_object('id', id, 'label', label, 'seconds', seconds)
      ORDER BY seconds) FROM moment WHERE saveId = save.id),
    'checklistTexts', (SELECT json_group_array(text ORDER BY position)
      FROM checklistItem WHERE saveId = save.id),
    'resultNotes', (SELECT json_group_array(resultNote ORDER BY tryListId)
      FROM tryEntry WHERE saveId = save.id),
    'topicNames', (SELECT json_group_array(name ORDER BY name)
      FROM saveTopic JOIN topic ON topic.id = topicId WHERE saveId = save.id)
  ) AS value
  FROM save WHERE id ${IN_JSON_ARRAY}`;

function buildTextFields(name: SearchFieldName, texts: readonly string[]): SearchField[] {
  return texts.map(text => ({ name, text }));
}

function buildFields(row: DocumentRow): SearchField[] {
  return [
    { name: 'title', text: getDisplayTitle(row) },
    { name: 'originalTitle', text: row.personalTitle ? (row.originalTitle ?? '') : '' },
    ...row.moments.map(({ label, ...moment }): SearchField => ({
      name: 'moment',
      text: label,
      moment,
    })),
    { name: 'takeaway', text: row.takeaway },
    { name: 'note', text: row.note },
    ...buildTextFields('checklist', row.checklistTexts),
    ...buildTextFields('result', row.resultNotes),
    ...buildTextFields('topic', row.topicNames),
    // Getters, because parsing the URL is slow and most results have matched an earlier field.
    // The link precedes the creator, which falls back to the host.
    {
      name: 'link',
      get text() {
        return getReadableLink(row);
      },
    },
    {
      name: 'creator',
      get text() {
        return getDisplayCreator(row);
      },
    },
  ];
}

function parseDocument(rowJson: string): SearchDocument {
  const row: DocumentRow = JSON.parse(rowJson);
  return { saveId: row.id, searchRowId: row.searchRowId, fields: buildFields(row) };
}

/** Returns the searchable text of `saveIds`, from which both the index and highlights are built. */
export async function listSearchDocuments(
  executor: SqlExecutor,
  saveIds: readonly string[]
): Promise<SearchDocument[]> {
  const rows = await selectValues<string>(executor, SELECT_DOCUMENT_ROWS, [
    JSON.stringify(saveIds),
  ]);
  return rows.map(parseDocument);
}
