import { BookmarkFileError } from '../BookmarkFileError';
import type { BookmarkRow } from '../bookmarkTypes';
import { readFieldValues } from '../columnNames';
import type { CsvLayout } from './detectCsvLayout';
import { unescapeFormula } from './formulaEscaping';
import { inferColumns } from './inferColumns';
import { parseCsv } from './parseCsv';

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

export function* scanCsvRows(text: string, layout: CsvLayout): Generator<BookmarkRow> {
  const { data, errors } = parseCsv(text, layout.delimiter);
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    const { row: rowIndex = 0, index: cellOffset } = quoteError;
    const [value = ''] = text.slice(cellOffset).split('\n', 1);
    throw new BookmarkFileError('unclosedQuote', { rowNumber: rowIndex + 1, value });
  }

  const dataRows = data.slice(layout.firstRowIndex);
  const columns = layout.hasHeader ? layout.columns : inferColumns(dataRows, layout);
  for (const [index, cells] of dataRows.entries()) {
    if (!cells.some(hasText)) continue;

    yield {
      rowNumber: layout.firstRowIndex + index + 1,
      values: readFieldValues(columns, cells.map(unescapeFormula)),
      hasExtraCells: cells.slice(layout.columnCount).some(hasText),
    };
  }
}
