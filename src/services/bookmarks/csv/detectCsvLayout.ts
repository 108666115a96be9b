import { type Column, findNamedColumns } from '../columnNames';
import { parseUrlValue } from '../parseUrlValue';
import { parseCsv } from './parseCsv';

/** The first wins a tie. It is the tab, so that a file of one column keeps its links' commas. */
const DELIMITERS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 200_000;
const SAMPLE_ROW_COUNT = 100;

/** Matches the space of `https://example.com Bread`. */
const WHITESPACE_PATTERN = /\s/;

export interface CsvLayout {
  delimiter: string;
  firstRowIndex: number;
  columnCount: number;
  /** Without a header, this holds the URL column only. */
  columns: Column[];
  hasHeader: boolean;
}

interface Sample {
  delimiter: string;
  rows: string[][];
  /** The index of the first row that has a link; `rows.length` when none has. */
  linkRowIndex: number;
  /** The column of that row's first link. */
  urlColumn: Column | null;
}

function isLinkCell(cell: string): boolean {
  return !WHITESPACE_PATTERN.test(cell) && parseUrlValue(cell) !== null;
}

function readSample(text: string, delimiter: string): Sample {
  const { data } = parseCsv(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT);
  const rows = data.map(cells => cells.map(cell => cell.trim()));
  const linkRow = rows.find(cells => cells.some(isLinkCell));
  if (!linkRow) return { delimiter, rows, linkRowIndex: rows.length, urlColumn: null };

  // A title such as `example.com` also reads as a link, so a link with a scheme takes precedence.
  const absoluteIndex = linkRow.findIndex(cell => isLinkCell(cell) && cell.includes('://'));
  const index = absoluteIndex === -1 ? linkRow.findIndex(isLinkCell) : absoluteIndex;
  return {
    delimiter,
    rows,
    linkRowIndex: rows.indexOf(linkRow),
    urlColumn: { field: 'url', index },
  };
}

/** Returns a layout for each row that could be the header. */
function listHeaderLayouts({ delimiter, rows, linkRowIndex, urlColumn }: Sample): CsvLayout[] {
  // A link alone in its row can be part of a title above the header.
  const dataRowIndex = rows.findIndex(
    cells => cells.filter(Boolean).length > 1 && cells.some(isLinkCell)
  );

  return rows.slice(0, Math.max(dataRowIndex, linkRowIndex)).flatMap((cells, rowIndex) => {
    const columns = findNamedColumns(cells);
    const layout = {
      delimiter,
      firstRowIndex: rowIndex + 1,
      columnCount: cells.length,
      columns,
      hasHeader: true,
    };
    if (columns.some(column => column.field === 'url')) return [layout];

    const otherColumns = columns.filter(column => column.index !== urlColumn?.index);
    const isHeader = urlColumn && cells[urlColumn.index] && otherColumns.length > 0;
    return isHeader ? [{ ...layout, columns: [urlColumn, ...otherColumns] }] : [];
  });
}

/** Without a header, text is a table only when all of its links are in rows of one shape. */
function findHeaderlessLayout(sample: Sample): CsvLayout | null {
  const { delimiter, rows, linkRowIndex, urlColumn } = sample;
  const firstRow = rows[linkRowIndex];
  if (!urlColumn || !firstRow) return null;

  const linkRows = rows.filter(cells =>
    cells.some(cell => cell.includes('://') || isLinkCell(cell))
  );
  const hasOneShape = linkRows.every(
    cells => cells.length === firstRow.length && isLinkCell(cells[urlColumn.index] ?? '')
  );
  const hasOtherValues = linkRows.flat().some(cell => cell !== '' && !isLinkCell(cell));
  const isSingleLink = linkRows.length === 1 && isLinkCell(firstRow.join(delimiter));
  if (!hasOneShape || !hasOtherValues || isSingleLink) return null;

  return {
    delimiter,
    firstRowIndex: linkRowIndex,
    columnCount: firstRow.length,
    columns: [urlColumn],
    hasHeader: false,
  };
}

/** Returns null when `text` is not a table. Rows above the header, such as `sep=;`, are ignored. */
export function detectCsvLayout(text: string): CsvLayout | null {
  const samples = DELIMITERS.map(delimiter => readSample(text, delimiter));
  const [headerLayout] = samples
    .flatMap(listHeaderLayouts)
    .sort((first, second) => second.columns.length - first.columns.length);
  return headerLayout ?? samples.map(findHeaderlessLayout).find(Boolean) ?? null;
}
