import { MAX_URL_LENGTH } from '@/constants/limits';

import type { BookmarkRow, ParsedBookmarks, SkipReason } from './bookmarkTypes';
import { buildBookmark } from './buildBookmark';
import type { DateReader } from './dates/createDateReader';
import { parseUrlValue } from './parseUrlValue';

function getSkipReason(row: BookmarkRow, urlValue: string): SkipReason {
  if (row.hasExtraCells) return 'extraCells';
  if (urlValue === '') return 'noLink';
  return urlValue.startsWith('http') && urlValue.length > MAX_URL_LENGTH
    ? 'linkTooLong'
    : 'notWebLink';
}

/** Turns each of `rows` into either a bookmark or a skipped row. */
export function convertRows(rows: readonly BookmarkRow[], readDate: DateReader): ParsedBookmarks {
  const result: ParsedBookmarks = { bookmarks: [], skippedRows: [] };
  for (const row of rows) {
    const urlValue = row.values.url?.[0] ?? '';
    const url = row.hasExtraCells ? null : parseUrlValue(urlValue);
    if (url === null) {
      result.skippedRows.push({ rowNumber: row.rowNumber, reason: getSkipReason(row, urlValue) });
    } else {
      result.bookmarks.push(buildBookmark(row, url, readDate(row)));
    }
  }
  return result;
}
