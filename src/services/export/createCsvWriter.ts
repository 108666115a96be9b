import Papa from 'papaparse';

import { escapeFormula } from '@/services/bookmarks/csv/formulaEscaping';
import { formatTagList } from '@/services/bookmarks/tagList';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

import type { ExportedSave, ExportLocale, ExportWriter } from './exportTypes';

function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no';
}

/** The headers are not translated, because importers, the app's own included, match them by name. */
const CELL_GETTERS: Record<string, (save: ExportedSave) => string | null> = {
  Title: save => save.personalTitle ?? save.originalTitle,
  URL: save => save.url,
  Note: save => save.note,
  Takeaway: save => save.takeaway,
  Topics: save => formatTagList(save.topicNames),
  Purpose: save => save.purpose,
  Favourite: save => formatBoolean(save.favourite),
  Archived: save => formatBoolean(save.archived),
  Viewed: save => formatBoolean(save.viewStatus === 'Viewed'),
  Created: save => new Date(save.createdAt).toISOString(),
  Checklist: save =>
    save.checklistItems.map(({ done, text }) => `[${done ? 'x' : ' '}] ${text}`).join('\n'),
  Moments: save =>
    save.moments.map(({ seconds, label }) => `[${formatTimestamp(seconds)}] ${label}`).join('\n'),
  'Related links': save =>
    save.relatedLinks.map(({ url, label }) => (label ? `${label}: ${url}` : url)).join('\n'),
  'Preview title': save => save.originalTitle,
  'Preview creator': save => save.creator,
  'Preview image': save => save.imageUrl,
};

export function createCsvWriter({ language }: ExportLocale): ExportWriter {
  // Excel splits at the regional list separator: a semicolon wherever the decimal mark is a comma.
  const delimiter = language === 'en' ? ',' : ';';
  const formatRow = (cells: string[]): string =>
    `${Papa.unparse([cells.map(escapeFormula)], { delimiter, quotes: true })}\r\n`;
  const rows = [formatRow(Object.keys(CELL_GETTERS))];

  return {
    extension: 'csv',
    mime: 'text/csv',
    addSave(save) {
      rows.push(formatRow(Object.values(CELL_GETTERS).map(getCell => getCell(save) ?? '')));
    },
    // Without a byte order mark, Excel decodes the file with the system's legacy code page.
    getText: () => Papa.BYTE_ORDER_MARK + rows.join(''),
  };
}
