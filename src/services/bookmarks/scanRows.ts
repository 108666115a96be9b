import { MAX_BOOKMARK_COUNT } from '@/constants/limits';
import { normalizeLineEndings } from '@/utils/parsing/normalizeLineEndings';

import { BookmarkFileError } from './BookmarkFileError';
import type { BookmarkRow } from './bookmarkTypes';
import { detectCsvLayout } from './csv/detectCsvLayout';
import { scanCsvRows } from './csv/scanCsvRows';
import { scanHtmlRows } from './html/scanHtmlRows';
import { scanLinkListRows } from './scanLinkListRows';

/** Matches the U+FEFF at the start of a file. */
const BYTE_ORDER_MARK_PATTERN = /^\ufeff/;

/** Matches the start of `<!DOCTYPE NETSCAPE-Bookmark-file-1>` and `<DL>`; rejects `<https://…>`. */
const MARKUP_PATTERN = /^\s*<(?:[!?]|[a-z][a-z\d]*[\s>])/i;

/** Matches the start of JSON (`{"`, `[{`), RTF (`{\rtf`) and PDF, whose syntax would become titles. */
const UNSUPPORTED_FORMAT_PATTERN = /^\s*(?:\{\s*["\\]|\[\s*\{|%PDF)/;

/** Matches the start of `<A HREF="https://example.com">`. */
const ANCHOR_PATTERN = /<a href="http/gi;

/** Matches the start of the link in `Bread https://example.com`. */
const LISTED_LINK_PATTERN = /(?:^|\s)https?:\/\//g;

/** Refuses an oversized file without parsing it. The matches are a lower bound of its links. */
function assertLinkCount(text: string, linkPattern: RegExp): void {
  const linkCount = text.match(linkPattern)?.length ?? 0;
  if (linkCount > MAX_BOOKMARK_COUNT) throw new BookmarkFileError('tooManyLinks');
}

/** Detects the format of `fileText` from its content, and returns its entries lazily. */
export function scanRows(fileText: string): Iterable<BookmarkRow> {
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each ASCII character.
  if (fileText.includes('\0')) throw new BookmarkFileError('unreadableEncoding');

  const text = normalizeLineEndings(fileText.replace(BYTE_ORDER_MARK_PATTERN, ''));
  if (UNSUPPORTED_FORMAT_PATTERN.test(text)) throw new BookmarkFileError('unsupportedFormat');
  if (MARKUP_PATTERN.test(text)) {
    assertLinkCount(text, ANCHOR_PATTERN);
    return scanHtmlRows(text);
  }

  const csvLayout = detectCsvLayout(text);
  if (csvLayout) return scanCsvRows(text, csvLayout);

  assertLinkCount(text, LISTED_LINK_PATTERN);
  return scanLinkListRows(text);
}
