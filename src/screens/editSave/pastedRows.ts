import { formatTimestamp } from '@/utils/time/formatTimestamp';
import { type Chapter, parseChapterList } from '@/utils/time/parseChapterList';
import { parseTimestamp } from '@/utils/time/parseTimestamp';

import { BLANK_MOMENT, type MomentValues } from './editSaveValues';

/** Matches the `\r\n` in `Mix\r\nKnead`, and a run of line breaks as one. */
const LINE_BREAKS_PATTERN = /[\r\n]+/;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAKS_PATTERN);
}

/**
 * Returns the chapters that a paste added to a field. The paste either followed `previousText` or
 * replaced it, so the reading that yields more chapters is the right one.
 */
export function findPastedChapters(previousText: string, text: string): Chapter[] {
  const allChapters = parseChapterList(text);
  if (!text.startsWith(previousText)) return allChapters;

  const appendedChapters = parseChapterList(text.slice(previousText.length));
  return appendedChapters.length >= allChapters.length ? appendedChapters : allChapters;
}

/** Returns a row for each of `chapters` that `existingRows` lacks. */
export function buildChapterRows(
  chapters: readonly Chapter[],
  existingRows: readonly MomentValues[]
): MomentValues[] {
  const isNew = ({ seconds, label }: Chapter): boolean =>
    !existingRows.some(row => row.label === label && parseTimestamp(row.time) === seconds);

  return chapters
    .filter(isNew)
    .map(({ seconds, label }) => ({ ...BLANK_MOMENT, time: formatTimestamp(seconds), label }));
}
