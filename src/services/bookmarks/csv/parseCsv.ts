import Papa from 'papaparse';

/** `text` must use `\n` only. A `maxRowCount` of 0 reads every row. */
export function parseCsv(
  text: string,
  delimiter: string,
  maxRowCount = 0
): Papa.ParseResult<string[]> {
  // Without `newline`, papaparse guesses it with a pattern that takes quadratic time on Hermes.
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: maxRowCount });
}
