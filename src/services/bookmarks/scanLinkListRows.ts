import { MAX_SHARED_TEXT_LENGTH } from '@/constants/limits';
import { extractUrls } from '@/utils/links/extractUrls';
import { suggestTitle } from '@/utils/links/suggestTitle';

import { BookmarkFileError } from './BookmarkFileError';
import type { BookmarkRow } from './bookmarkTypes';
import type { FieldValues } from './columnNames';
import { hasContent } from './hasContent';

/** Matches a line that is one link and needs no extraction, such as `https://example.com/a?b=1`. */
const PLAIN_URL_PATTERN = /^https?:\/\/[\w./?=&%#~+-]*[\w/]$/;

/** Matches the `1. ` of a numbered list. */
const LIST_NUMBER_PATTERN = /^\d+[.)]\s+/;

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

/** Reads each line as pasted text is read: its links, and the text around them as the title. */
export function* scanLinkListRows(text: string): Generator<BookmarkRow> {
  for (const [index, line] of text.split('\n').entries()) {
    if (!hasContent(line)) continue;

    const entryText = line.trim().replace(LIST_NUMBER_PATTERN, '');
    yield* readLine(entryText).map(values => ({ rowNumber: index + 1, values }));
  }
}
