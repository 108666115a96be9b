import type { Save } from '@/types/save';
import type { Moment } from '@/types/saveChildren';
import type { SqlExecutor } from '@/types/sql';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { getReadableLink } from '@/utils/search/getReadableLink';
import type { SearchField, SearchFieldName } from '@/utils/search/searchTypes';

import { IN_JSON_ARRAY } from './rows';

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
  momentsJson: string;
  checklistJson: string;
  resultsJson: string;
  topicsJson: string;
}

const SELECT_DOCUMENT_ROWS = `
  SELECT id, searchRowId, url, sourceKind, personalTitle, originalTitle, creator, note, takeaway,
    (SELECT json_group_array(json_object('id', id, 'label', label, 'seconds', seconds)
      ORDER BY seconds) FROM moment WHERE saveId = save.id) AS momentsJson,
    (SELECT json_group_array(text ORDER BY position) FROM checklistItem
      WHERE saveId = save.id) AS checklistJson,
    (SELECT json_group_array(resultNote ORDER BY tryListId) FROM tryEntry
      WHERE saveId = save.id) AS resultsJson,
    (SELECT json_group_array(name ORDER BY name) FROM saveTopic JOIN topic ON topic.id = topicId
      WHERE saveId = save.id) AS topicsJson
  FROM save WHERE id ${IN_JSON_ARRAY}`;

function parseTextFields(name: SearchFieldName, textsJson: string): SearchField[] {
  const texts: string[] = JSON.parse(textsJson);
  return texts.map(text => ({ name, text }));
}

function parseMomentFields(momentsJson: string): SearchField[] {
  const moments: Pick<Moment, 'id' | 'label' | 'seconds'>[] = JSON.parse(momentsJson);
  return moments.map(({ label, ...moment }) => ({ name: 'moment', text: label, moment }));
}

function buildFields(row: DocumentRow): SearchField[] {
  return [
    { name: 'title', text: getDisplayTitle(row) },
    { name: 'originalTitle', text: row.personalTitle ? (row.originalTitle ?? '') : '' },
    ...parseMomentFields(row.momentsJson),
    { name: 'takeaway', text: row.takeaway },
    { name: 'note', text: row.note },
    ...parseTextFields('checklist', row.checklistJson),
    ...parseTextFields('result', row.resultsJson),
    ...parseTextFields('topic', row.topicsJson),
    // Before the creator, which falls back to the host.
    { name: 'link', text: getReadableLink(row) },
    { name: 'creator', text: getDisplayCreator(row) },
  ];
}

/** Returns the searchable text of `saveIds`, from which both the index and highlights are built. */
export async function listSearchDocuments(
  executor: SqlExecutor,
  saveIds: readonly string[]
): Promise<SearchDocument[]> {
  const parameters = [JSON.stringify(saveIds)];
  const rows = await executor.selectAll<DocumentRow>(SELECT_DOCUMENT_ROWS, parameters);
  return rows.map(row => ({
    saveId: row.id,
    searchRowId: row.searchRowId,
    fields: buildFields(row),
  }));
}
