import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { uk } from 'date-fns/locale/uk';

import { buildNameKey } from '../buildNameKey';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;

/** A two-digit year from this value on is in the 1900s. */
const CENTURY_PIVOT_YEAR = 70;

/** Matches the `5` and the `2024` of `5 March 2024`. */
const NUMBER_PATTERN = /\d+/g;

/** Matches the `März` of `5. März 2024`. */
const WORD_PATTERN = /[\p{L}\p{M}]+/gu;

/** Matches `5/3/24` and `5. 3. 2024`; rejects `1.7E+09`, a Unix time that has lost its digits. */
const NUMERIC_DATE_PATTERN = /\d[./ -]{1,2}\d{1,2}[./ -]{1,2}\d/;

const MONTH_NUMBERS_BY_NAME_KEY = new Map(
  [enGB, uk, es, de, fr].flatMap(({ localize }) =>
    MONTH_INDEXES.flatMap(index =>
      [
        localize.month(index, { width: 'abbreviated' }),
        localize.month(index, { width: 'wide', context: 'formatting' }),
        localize.month(index, { width: 'wide', context: 'standalone' }),
      ].map(name => [buildNameKey(name), String(index + 1)] as const)
    )
  )
);

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return Number(year) < CENTURY_PIVOT_YEAR ? `20${year}` : `19${year}`;
}

function formatIsoDate(year: string, month: string, day: string): string {
  return `${expandYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Rewrites `5 March 2024`, `2024/3/5` or `05.03.24` as `2024-03-05`, without validating it. */
export function parseCalendarDate(text: string, order: DateOrder): string | null {
  const [first, second, third] = text.match(NUMBER_PATTERN) ?? [];
  if (!first || !second) return null;

  const isYearFirst = first.length === 4;
  // The last match counts, because a leading `mar.` is Tuesday in Spanish and French.
  const namedMonth = (text.match(WORD_PATTERN) ?? [])
    .flatMap(word => MONTH_NUMBERS_BY_NAME_KEY.get(buildNameKey(word)) ?? [])
    .at(-1);
  if (namedMonth && isYearFirst) return formatIsoDate(first, namedMonth, second);
  if (namedMonth) return formatIsoDate(second, namedMonth, first);

  if (!third || !NUMERIC_DATE_PATTERN.test(text)) return null;
  if (isYearFirst) return formatIsoDate(first, second, third);

  // No locale that separates with dots puts the month first.
  const isDayFirst = order === 'dayFirst' || text.includes('.');
  return isDayFirst ? formatIsoDate(third, second, first) : formatIsoDate(third, first, second);
}
