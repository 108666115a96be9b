import type { ParsedBookmarks } from './bookmarkTypes';
import { convertRows } from './convertRows';
import { createDateReader } from './dates/createDateReader';
import { scanRows } from './scanRows';

/**
 * Reads bookmarks HTML, CSV or a list of links, duplicates included. Throws BookmarkFileError.
 * `readBookmarkFiles` runs the same steps in batches, and applies the size limits.
 */
export function parseBookmarks(text: string): ParsedBookmarks {
  const rows = Array.from(scanRows(text));
  return convertRows(rows, createDateReader(rows));
}
