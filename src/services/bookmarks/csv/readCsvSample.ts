import type { Column } from '../columnNames';
import { parseUrlValue } from '../parseUrlValue';
import { parseCsv } from './parseCsv';

const SAMPLE_LENGTH = 200_000;
const SAMPLE_ROW_COUNT = 100;

/** Matches the space of `https://example.com Bread`. */
const WHITESPACE_PATTERN = /\s/;

/** The first rows of a file, split at one candidate delimiter and trimmed. */
export interface CsvSample {
  text: string;
  delimiter: string;
  rows: string[][];
  /** The index of the first row that has a link; `rows.length` when none has. */
  linkRowIndex: number;
  /** The columns in which that row has a link. */
  linkColumns: Column[];
}

export function isLinkCell(cell: string): boolean {
  return !WHITESPACE_PATTERN.test(cell) && parseUrlValue(cell) !== null;
}

function listLinkColumns(cells: readonly string[]): Column[] {
  const columns = cells.flatMap<Column>((cell, index) =>
    isLinkCell(cell) ? { field: 'url', index } : []
  );
  // A title such as `example.com` also reads as a link, so links with a scheme take precedence.
  const columnsWithScheme = columns.filter(({ index }) => cells[index]?.includes('://'));
  return columnsWithScheme.length > 0 ? columnsWithScheme : columns;
}

export function readCsvSample(fileText: string, delimiter: string): CsvSample {
  const text = fileText.slice(0, SAMPLE_LENGTH);
  const { data } = parseCsv(text, delimiter, SAMPLE_ROW_COUNT);
  const rows = data.map(cells => cells.map(cell => cell.trim()));
  const linkRow = rows.find(cells => cells.some(isLinkCell));
  const linkRowIndex = linkRow ? rows.indexOf(linkRow) : rows.length;
  return { text, delimiter, rows, linkRowIndex, linkColumns: listLinkColumns(linkRow ?? []) };
}
