import { MAX_SHARED_TEXT_LENGTH } from '@/constants/limits';
import { extractUrls } from '@/utils/links/extractUrls';
import { suggestTitle } from '@/utils/links/suggestTitle';

import { BookmarkFileError } from './BookmarkFileError';
import type { BookmarkRow } from './bookmarkTypes';
import type { FieldValues } from './columnNames';
import { hasContent } from './hasContent';

/** Matches a line that is one link and needs no extraction, such as `https://example.com/a?b=1`. */
const PLAIN_URL_PATTERN = /^https?:\/\/[\w./?=&%#~+-]*[\w/]$/;

/** Matches a line that has nothing beside its link, such as `https://example.com/@cook`. */
const LINK_ONLY_PATTERN = /^https?:\/\/\S+$/;
/** Matches the `1. ` of a numbered list and the `- [x] ` of a task list. */
const LIST_MARKER_PATTERN = /^(?:\d+[.)]|[-*] \[[ x]\])\s+/i;

function readLine(line: string): FieldValues[] {
  if (PLAIN_URL_PATTERN.test(line)) return [{ url: [line] }];
  if (line.length > MAX_SHARED_TEXT_LENGTH) throw new BookmarkFileError('unsupportedFormat');

  const urls = extractUrls(line);
  if (urls.length === 0) return [{}];

  const title = suggestTitle(line);
  if (title === null) return urls.map(url => ({ url: [url] }));
  // Text beside several links is the title of none of them.
  if (urls.length > 1) return urls.map(url => ({ url: [url], note: [line] }));

  const isTitleShortened = title.endsWith('…') && !line.includes(title);
  return [{ url: urls, title: [title], note: isTitleShortened ? [line] : [] }];
}

/** Text above one link is its title. Above several it is a heading. */
function isTitleLine([line = '', secondLine = '', thirdLine = '']: readonly string[]): boolean {
  const isAboveOneLink = LINK_ONLY_PATTERN.test(secondLine) && !LINK_ONLY_PATTERN.test(thirdLine);
  return isAboveOneLink && extractUrls(line).length === 0;
}

/** Reads each line as pasted text is read: its links, and the text around them as the title. */
export function* scanLinkListRows(text: string): Generator<BookmarkRow> {
  const lines = text.split('\n').map(line => line.trim().replace(LIST_MARKER_PATTERN, ''));
  // Unless a list starts with text and ends with a link, its titles can be below the links.
  const canTitlesPrecedeLinks =
    !LINK_ONLY_PATTERN.test(lines.find(hasContent) ?? '') &&
    LINK_ONLY_PATTERN.test(lines.findLast(hasContent) ?? '');

  let titlePrefix = '';
  for (const [index, line] of lines.entries()) {
    if (!hasContent(line)) continue;

    if (canTitlesPrecedeLinks && isTitleLine(lines.slice(index, index + 3))) {
      titlePrefix = `${line} `;
    } else {
      yield* readLine(titlePrefix + line).map(values => ({ rowNumber: index + 1, values }));
      titlePrefix = '';
    }
  }
}
