import { BookmarkFileError } from '../BookmarkFileError';
import type { BookmarkRow } from '../bookmarkTypes';
import { parseDate } from './parseDate';

/** Matches `13/02/2024`, whose first number cannot be a month. */
const DAY_FIRST_PATTERN = /^(?:1[3-9]|[23]\d)[/-]\d{1,2}[/-]/;

/** Matches `02/13/2024`, whose second number cannot be a month. */
const MONTH_FIRST_PATTERN = /^\d{1,2}[/-](?:1[3-9]|[23]\d)[/-]/;

export type DateReader = (row: BookmarkRow) => number | null;

function getDateText(row: BookmarkRow): string {
  return row.values.createdAt?.[0] ?? '';
}

/** The reader throws for `01/02/2024`, unless the other dates of `rows` agree on one order. */
export function createDateReader(rows: readonly BookmarkRow[]): DateReader {
  const hasDayFirstDate = rows.some(row => DAY_FIRST_PATTERN.test(getDateText(row)));
  const hasMonthFirstDate = rows.some(row => MONTH_FIRST_PATTERN.test(getDateText(row)));

  return row => {
    const value = getDateText(row);
    const dayFirstTime = parseDate(value, 'dayFirst');
    const monthFirstTime = parseDate(value, 'monthFirst');
    if (dayFirstTime === null || monthFirstTime === null || dayFirstTime === monthFirstTime) {
      return dayFirstTime ?? monthFirstTime;
    }
    if (hasDayFirstDate === hasMonthFirstDate) {
      throw new BookmarkFileError('ambiguousDate', { rowNumber: row.rowNumber, value });
    }
    return hasDayFirstDate ? dayFirstTime : monthFirstTime;
  };
}
