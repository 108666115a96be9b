import { BookmarkFileError } from '../BookmarkFileError';
import type { BookmarkField, Column } from '../columnNames';
import { parseDate } from '../dates/parseDate';
import { findState } from '../groupNames';
import type { CsvLayout } from './detectCsvLayout';

const SAMPLE_VALUE_COUNT = 100;

/** Matches `["bread"]`, `[]` and `bread|rye`; rejects the title `Bread | Bakery`. */
const TAG_LIST_PATTERN = /^\[["\]]|\S\|\S/;

/** Matches a row number or an id, such as `17`. */
const INTEGER_PATTERN = /^\d+$/;

/** Matches `45292`, which is a date only where a header says so. */
const SHORT_INTEGER_PATTERN = /^\d{1,7}$/;

function isDateValue(value: string): boolean {
  const timestamp = parseDate(value, 'dayFirst') ?? parseDate(value, 'monthFirst');
  return timestamp !== null && !SHORT_INTEGER_PATTERN.test(value);
}

function inferField(values: readonly string[], hasTitle: boolean): BookmarkField | null {
  if (values.length === 0) return null;
  if (values.every(isDateValue)) return 'createdAt';
  if (values.every(value => INTEGER_PATTERN.test(value))) return null;
  if (values.every(findState)) return 'state';
  return hasTitle && values.some(value => TAG_LIST_PATTERN.test(value)) ? 'tags' : 'title';
}

/** Identifies the columns of a table without a header. Throws when two could hold one field. */
export function inferColumns(dataRows: readonly string[][], layout: CsvLayout): Column[] {
  const columns = [...layout.columns];
  const hasField = (field: BookmarkField): boolean =>
    columns.some(column => column.field === field);

  for (let index = 0; index < layout.columnCount; index++) {
    if (columns.some(column => column.index === index)) continue;

    const cells = dataRows.map(row => row[index]?.trim() ?? '');
    const values = cells.filter(Boolean).slice(0, SAMPLE_VALUE_COUNT);
    const field = inferField(values, hasField('title'));
    if (field === null) continue;

    if (hasField(field)) {
      const [value = ''] = values;
      const rowNumber = layout.firstRowIndex + cells.indexOf(value) + 1;
      throw new BookmarkFileError('ambiguousColumn', { rowNumber, value });
    }
    columns.push({ field, index });
  }
  return columns;
}
