import { MAX_TITLE_LENGTH } from '@/constants/limits';

/** Matches a run of whitespace or control characters, such as `\n\t`. */
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu;

/** Matches zero-width spaces and direction marks, such as U+200E. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufffc]/g;

/** Matches the U+D83D that remains when `😀` is cut in two. */
const TRAILING_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Returns `text` on one line, shortened with an ellipsis to at most `maxLength` code units. */
export function cleanTitle(text: string, maxLength: number = MAX_TITLE_LENGTH): string {
  const line = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .trim();
  if (line.length <= maxLength) return line;

  const prefix = line.slice(0, maxLength - 1).replace(TRAILING_SURROGATE_PATTERN, '');
  return `${prefix.trimEnd()}…`;
}
