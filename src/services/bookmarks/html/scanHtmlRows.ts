import { Parser } from 'htmlparser2';

import type { BookmarkRow } from '../bookmarkTypes';
import { createHtmlHandler } from './createHtmlHandler';

const CHUNK_LENGTH = 16_384;

/** Returns a function that maps offsets in `text`, in ascending order, to line numbers. */
function createLineCounter(text: string): (offset: number) => number {
  let lineNumber = 1;
  let lineEndOffset = text.indexOf('\n');

  return offset => {
    while (lineEndOffset !== -1 && lineEndOffset < offset) {
      lineNumber++;
      lineEndOffset = text.indexOf('\n', lineEndOffset + 1);
    }
    return lineNumber;
  };
}

/** Parses `html` only as far as its rows are requested. */
export function* scanHtmlRows(html: string): Generator<BookmarkRow> {
  const rows: BookmarkRow[] = [];
  const getLineNumber = createLineCounter(html);
  const parser: Parser = new Parser(
    createHtmlHandler(
      () => getLineNumber(parser.startIndex),
      row => rows.push(row)
    )
  );

  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    yield* rows.splice(0);
  }
  parser.end();
  yield* rows;
}
