import { BookmarkFileError } from '../BookmarkFileError';
import type { BookmarkField, Column } from '../columnNames';
import { parseDate } from '../dates/parseDate';
import { findState } from '../groupNames';
import type { CsvLayout } from './detectCsvLayout';
import { isLinkCell } from './readCsvSample';

const SAMPLE_VALUE_COUNT = 100;

/** Matches `["bread"]`, `[]` and `bread|rye`; rejects the title `Bread | Bakery`. */
const TAG_LIST_PATTERN = /^\[["\]]|\S\|\S/;

/** Matches a row number or an id, such as `17`. */
const INTEGER_PATTERN = /^\d+$/;

/** Matches `45292`, which is a date only where a header says so. */
const SHORT_INTEGER_PATTERN = /^\d{1,7}$/;

interface UnknownColumn {
  index: number;
  /** The first non-empty cells. */
  values: string[];
  firstRowNumber: number;
}

function isDateValue(value: string): boolean {
  const timestamp = parseDate(value, 'dayFirst') ?? parseDate(value, 'monthFirst');
  return timestamp !== null && !SHORT_INTEGER_PATTERN.test(value);
}

function inferField(values: readonly string[], hasTitle: boolean): BookmarkField | null {
  if (values.every(isDateValue)) return 'createdAt';
  if (values.every(value => INTEGER_PATTERN.test(value))) return null;
  if (values.every(findState)) return 'state';
  return hasTitle && values.some(value => TAG_LIST_PATTERN.test(value)) ? 'tags' : 'title';
}

function hasField(columns: readonly Column[], field: BookmarkField): boolean {
  return columns.some(column => column.field === field);
}

function listUnknownColumns(dataRows: readonly string[][], layout: CsvLayout): UnknownColumn[] {
  return Array.from({ length: layout.columnCount }, (_, index) => index)
    .filter(index => !layout.columns.some(column => column.index === index))
    .map(index => {
      const cells = dataRows.map(row => row[index]?.trim() ?? '');
      return {
        index,
        values: cells.filter(Boolean).slice(0, SAMPLE_VALUE_COUNT),
        firstRowNumber: layout.firstRowIndex + cells.findIndex(Boolean) + 1,
      };
    })
    .filter(column => column.values.length > 0);
}

/** A single column of text is the title. Of several, any could be, so all go into the note. */
function inferTitleColumn(unknownColumns: readonly UnknownColumn[]): Column[] {
  const textColumns = unknownColumns.filter(
    ({ values }) => inferField(values, false) === 'title' && !values.some(isLinkCell)
  );
  const field = textColumns.length === 1 ? 'title' : 'note';
  return textColumns.map(({ index }) => ({ field, index }));
}

function inferEveryColumn(unknownColumns: readonly UnknownColumn[]): Column[] {
  const columns: Column[] = [];
  for (const { index, values, firstRowNumber: rowNumber } of unknownColumns) {
    const field = inferField(values, hasField(columns, 'title'));
    if (field === null) continue;
    if (hasField(columns, field)) {
      throw new BookmarkFileError('ambiguousColumn', { rowNumber, value: values[0] ?? '' });
    }
    columns.push({ field, index });
  }
  return columns;
}

/**
 * Identifies, by their values, the columns that `layout` lacks. Without a header, it throws when
 * two columns could hold the same field.
 */
export function inferColumns(dataRows: readonly string[][], layout: CsvLayout): Column[] {
  if (hasField(layout.columns, 'title')) return [];

  const unknownColumns = listUnknownColumns(dataRows, layout);
  return layout.hasHeader ? inferTitleColumn(unknownColumns) : inferEveryColumn(unknownColumns);
}
