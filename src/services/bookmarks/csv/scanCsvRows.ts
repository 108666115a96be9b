import { isHttpUrl } from '@/utils/links/isHttpUrl';

import { BookmarkFileError } from '../BookmarkFileError';
import type { BookmarkRow } from '../bookmarkTypes';
import { readFieldValues } from '../columnNames';
import { hasContent } from '../hasContent';
import type { CsvLayout } from './detectCsvLayout';
import { unescapeFormula } from './formulaEscaping';
import { inferColumns } from './inferColumns';
import { parseCsv } from './parseCsv';

function throwUnclosedQuote(rowNumber: number, textAfterQuote: string): never {
  const [value = ''] = textAfterQuote.split('\n', 1);
  throw new BookmarkFileError('unclosedQuote', { rowNumber, value });
}

/** An unclosed quote is valid CSV when a later cell ends in a quote, such as `Pan 12"`. */
function hasMergedRows(cells: readonly string[], layout: CsvLayout): boolean {
  const { delimiter, columns, columnCount } = layout;
  const urlIndex = columns.find(column => column.field === 'url')?.index ?? 0;
  const lines = cells.join(delimiter).split('\n');
  return lines.every(line => {
    const lineCells = line.split(delimiter);
    return lineCells.length === columnCount && isHttpUrl(lineCells[urlIndex] ?? '');
  });
}

export function* scanCsvRows(text: string, layout: CsvLayout): Generator<BookmarkRow> {
  const { data, errors } = parseCsv(text, layout.delimiter);
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) throwUnclosedQuote((quoteError.row ?? 0) + 1, text.slice(quoteError.index));

  const dataRows = data.slice(layout.firstRowIndex);
  const columns = [...layout.columns, ...inferColumns(dataRows, layout)];
  const isAppExport = columns.some(column => column.field === 'originalTitle');
  for (const [index, cells] of dataRows.entries()) {
    if (!cells.some(hasContent)) continue;

    const rowNumber = layout.firstRowIndex + index + 1;
    const multilineCell = cells.find(cell => cell.includes('\n'));
    if (multilineCell && hasMergedRows(cells, layout)) throwUnclosedQuote(rowNumber, multilineCell);

    yield {
      rowNumber,
      values: readFieldValues(columns, cells.map(unescapeFormula)),
      hasExtraCells: cells.slice(layout.columnCount).some(hasContent),
      isAppExport,
    };
  }
}
