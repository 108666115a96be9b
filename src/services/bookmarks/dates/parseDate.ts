import { secondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import { type DateOrder, parseCalendarDate } from './parseCalendarDate';

/** Matches Unix time in seconds (`1700000000`), milliseconds or microseconds. */
const UNIX_TIME_PATTERN = /^(\d{9,10})(\d{3})?(?:\d{3})?(?:[.,]\d+)?$/;

/** Matches `1,700,000,000` and `1 700 000 000`: Unix time that a spreadsheet has formatted. */
const GROUPED_UNIX_TIME_PATTERN = /^(\d)\D(\d{3})\D(\d{3})\D(\d{3})\b/;

/** Matches `45292` and `45292.5`: a spreadsheet's count of days since 30 December 1899. */
const SERIAL_DATE_PATTERN = /^\d{5}(?:[.,]\d+)?$/;

/** Matches `20240305` and `20240305T091230Z`. */
const COMPACT_ISO_PATTERN = /^\d{8}(?:T|$)/;

/** Matches `9:12 PM`, `09:12:30.250Z` and `09:12:30 GMT+0200`. */
const TIME_PATTERN =
  /(\d{1,2})(:\d{2}(?::\d{2}(?:[.,]\d+)?)?)\s?(?:([ap])\.?\s?m\.?)?\s?(Z|UTC|GMT)?([+-]\d{2}(?::?\d{2})?)?/i;

function formatIsoTime([, hour, minutes, meridiem, utcName, offset]: RegExpExecArray): string {
  const meridiemHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hour) % 12) + meridiemHours : Number(hour);
  const zone = offset ?? (utcName ? 'Z' : '');
  return `T${String(hourOfDay).padStart(2, '0')}${minutes}${zone}`;
}

function parseMilliseconds(text: string, order: DateOrder): number {
  const unixMatch = UNIX_TIME_PATTERN.exec(text.replace(GROUPED_UNIX_TIME_PATTERN, '$1$2$3$4'));
  if (unixMatch) {
    const [, seconds, milliseconds = '000'] = unixMatch;
    return Number(`${seconds}${milliseconds}`);
  }
  if (SERIAL_DATE_PATTERN.test(text)) {
    const seconds = Math.round(Number(text.replace(',', '.')) * secondsInDay);
    return new Date(1899, 11, 30, 0, 0, seconds).getTime();
  }
  if (COMPACT_ISO_PATTERN.test(text)) return parseISO(text).getTime();

  const isoDate = parseCalendarDate(text.replace(TIME_PATTERN, ' '), order);
  if (isoDate === null) return NaN;

  const timeMatch = TIME_PATTERN.exec(text);
  return parseISO(timeMatch ? isoDate + formatIsoTime(timeMatch) : isoDate).getTime();
}

/**
 * Returns the timestamp of `text`, or null unless it is a date after the Unix epoch. A date without
 * a time zone is local. `order` applies to forms such as `01/02/2024` only.
 */
export function parseDate(text: string, order: DateOrder): number | null {
  const timestamp = parseMilliseconds(text, order);
  return timestamp > 0 ? timestamp : null;
}
