/** Matches `=SUM(A1)`, `+1`, `- flour` and `@cook`; also `'=1`, so that escaping is reversible. */
const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

/** Prefixes an apostrophe where a spreadsheet would evaluate `cell`. */
export function escapeFormula(cell: string): string {
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
