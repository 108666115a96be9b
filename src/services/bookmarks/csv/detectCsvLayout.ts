import { BookmarkFileError } from '../BookmarkFileError';
import { type Column, findNamedColumns } from '../columnNames';
import { type CsvSample, isLinkCell, readCsvSample } from './readCsvSample';

/** The first wins a tie. It is the tab, so that a file of one column keeps its links' commas. */
const DELIMITERS = ['\t', ',', ';', '|'];

export interface CsvLayout {
  delimiter: string;
  firstRowIndex: number;
  columnCount: number;
  /** Without a header, this holds the URL column only. */
  columns: Column[];
  hasHeader: boolean;
}

interface Header {
  sample: CsvSample;
  layout: CsvLayout;
  /** Set when the header names no URL column and more than one column holds links. */
  secondUrlColumn?: Column;
}

function throwAmbiguousColumn({ rows, linkRowIndex }: CsvSample, columnIndex: number): never {
  const value = rows[linkRowIndex]?.[columnIndex] ?? '';
  throw new BookmarkFileError('ambiguousColumn', { rowNumber: linkRowIndex + 1, value });
}

function readHeader(sample: CsvSample, cells: readonly string[], rowIndex: number): Header | null {
  const { delimiter, rows, linkColumns } = sample;
  const namedColumns = findNamedColumns(cells);
  // A lone word such as `Link` can be the heading of a list whose lines hold titles too.
  if (namedColumns.length === 0 || (cells.length === 1 && linkColumns.length === 0)) return null;

  const layout = {
    delimiter,
    firstRowIndex: rowIndex + 1,
    columnCount: cells.length,
    columns: namedColumns,
    hasHeader: true,
  };
  // A column such as `Website` or `Address` can hold names, with the links in another column.
  const namedUrlColumns = namedColumns.filter(column => column.field === 'url');
  const hasLinks = ({ index }: Column): boolean => rows.some(row => isLinkCell(row[index] ?? ''));
  if (namedUrlColumns.some(hasLinks)) return { sample, layout };

  const [urlColumn, secondUrlColumn] = linkColumns.filter(
    ({ index }) => cells[index] && !namedColumns.some(column => column.index === index)
  );
  if (!urlColumn) return namedUrlColumns.length > 0 ? { sample, layout } : null;

  return { sample, layout: { ...layout, columns: [urlColumn, ...namedColumns] }, secondUrlColumn };
}

function listHeaderCandidates(sample: CsvSample): Header[] {
  const { rows, linkRowIndex } = sample;
  // A link alone in its row can be part of a title above the header.
  const dataRowIndex = rows.findIndex(
    cells => cells.filter(Boolean).length > 1 && cells.some(isLinkCell)
  );
  return rows
    .slice(0, Math.max(dataRowIndex, linkRowIndex))
    .flatMap((cells, rowIndex) => readHeader(sample, cells, rowIndex) ?? []);
}

/** Without a header, text is a table when its links share a column and most have values beside. */
function findHeaderlessLayout(sample: CsvSample): CsvLayout | null {
  const { text, delimiter, rows, linkRowIndex, linkColumns } = sample;
  const [urlColumn] = linkColumns;
  // Tab managers write `link | title`, and the title can have further pipes.
  const isTabList = delimiter === '|' && text.includes(' | ');
  if (!urlColumn || isTabList) return null;

  const linkRows = rows.filter(cells =>
    cells.some(cell => cell.includes('://') || isLinkCell(cell))
  );
  const rowsWithValues = linkRows.filter(cells => !cells.every(isLinkCell));
  const hasOneUrlColumn = linkRows.every(cells => isLinkCell(cells[urlColumn.index] ?? ''));
  if (!hasOneUrlColumn || rowsWithValues.length <= linkRows.length / 2) return null;

  // `https://example.com/Paris,Texas` is either one link, or a link and its title.
  const joinedRows = linkRows.map(cells => cells.filter(Boolean).join(delimiter));
  if (joinedRows.every(line => isLinkCell(line) && text.includes(line))) {
    const hasSecondCell = Boolean(linkRows[0]?.[urlColumn.index + 1]);
    if (hasSecondCell && linkRows.length === 1) return null;
    if (hasSecondCell) throwAmbiguousColumn(sample, urlColumn.index + 1);
  }

  return {
    delimiter,
    firstRowIndex: linkRowIndex,
    columnCount: Math.max(...linkRows.map(cells => cells.length)),
    columns: [urlColumn],
    hasHeader: false,
  };
}

/** Returns null when `text` is not a table. Rows above the header, such as `sep=;`, are ignored. */
export function detectCsvLayout(text: string): CsvLayout | null {
  const samples = DELIMITERS.map(delimiter => readCsvSample(text, delimiter));
  const [header] = samples
    .flatMap(listHeaderCandidates)
    .sort((first, second) => second.layout.columns.length - first.layout.columns.length);
  if (header?.secondUrlColumn) throwAmbiguousColumn(header.sample, header.secondUrlColumn.index);
  if (header) return header.layout;

  for (const sample of samples) {
    const layout = findHeaderlessLayout(sample);
    if (layout) return layout;
  }
  return null;
}
