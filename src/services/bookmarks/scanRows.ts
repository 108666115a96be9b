import { BookmarkFileError } from './BookmarkFileError';
import type { BookmarkRow } from './bookmarkTypes';
import { detectCsvLayout } from './csv/detectCsvLayout';
import { scanCsvRows } from './csv/scanCsvRows';
import { scanHtmlRows } from './html/scanHtmlRows';
import { scanLinkListRows } from './scanLinkListRows';

/** Matches the U+FEFF at the start of a file. */
const BYTE_ORDER_MARK_PATTERN = /^\ufeff/;

/** Matches `\r\n`, a lone `\r`, and the `\r\r\n` of a file that was converted twice. */
const LINE_ENDING_PATTERN = /\r\r\n|\r\n?/g;

/** Matches the start of `<!DOCTYPE NETSCAPE-Bookmark-file-1>` and `<DL>`; rejects `<https://…>`. */
const MARKUP_PATTERN = /^\s*<(?:[!?]|[a-z][a-z\d]*[\s>])/i;

/** Matches the start of JSON (`{"`, `[{`), RTF (`{\rtf`) and PDF, whose syntax would become titles. */
const UNSUPPORTED_FORMAT_PATTERN = /^\s*(?:\{\s*["\\]|\[\s*\{|%PDF)/;

/** Detects the format of `fileText` from its content, and returns its entries lazily. */
export function scanRows(fileText: string): Iterable<BookmarkRow> {
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each ASCII character.
  if (fileText.includes('\0')) throw new BookmarkFileError('unreadableEncoding');

  const text = fileText.replace(BYTE_ORDER_MARK_PATTERN, '').replace(LINE_ENDING_PATTERN, '\n');
  if (UNSUPPORTED_FORMAT_PATTERN.test(text)) throw new BookmarkFileError('unsupportedFormat');
  if (MARKUP_PATTERN.test(text)) return scanHtmlRows(text);

  const csvLayout = detectCsvLayout(text);
  return csvLayout ? scanCsvRows(text, csvLayout) : scanLinkListRows(text);
}
