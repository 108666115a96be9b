import { parseTimestamp } from './parseTimestamp';

export interface Chapter {
  seconds: number;
  label: string;
}

const CLOCK_SOURCE = String.raw`\d{1,3}(?::[0-5]\d){1,2}`;

/** Captures `1:35` in `1:35`, `[1:35]` and the range `(1:35 - 2:10)`; rejects `12:75`. */
const CHAPTER_TIME_PATTERN = new RegExp(
  String.raw`[[(]?(?<!\d|\d:)(${CLOCK_SOURCE})(?: ?[-–—] ?${CLOCK_SOURCE})?(?!\d|:\d)[\])]?`
);

/** Matches the ` - ` that starts ` - Intro`, and the `: ` that ends `Intro: `. */
const OUTER_SEPARATOR_PATTERN = /^[\s\-–—:|•·]+|(?<![\s\-–—:|•·])[\s\-–—:|•·]+$/g;

function trimSeparators(text: string): string {
  return text.replace(OUTER_SEPARATOR_PATTERN, '');
}

function buildChapters(time: string, label = ''): Chapter[] {
  const seconds = parseTimestamp(time);
  return seconds === null ? [] : [{ seconds, label }];
}

/** Only the first time counts, so that `1:35 A 1:15 brew ratio` keeps its whole label. */
function parseChapterLine(line: string): Chapter[] {
  const match = CHAPTER_TIME_PATTERN.exec(line);
  if (!match?.[1]) return [];

  const textBefore = trimSeparators(line.slice(0, match.index));
  const textAfter = trimSeparators(line.slice(match.index + match[0].length));
  return buildChapters(match[1], textAfter || textBefore);
}

function parseJoinedChapters(line: string): Chapter[] {
  // Splitting at a capture group alternates text and times: [text, time, text, …, time, text].
  const segments = line.split(CHAPTER_TIME_PATTERN);
  const times = segments.filter((_, index) => index % 2 === 1);
  const texts = segments.filter((_, index) => index % 2 === 0).map(trimSeparators);
  const doLabelsPrecedeTimes = texts[0] !== '' && texts.at(-1) === '';
  const labels = doLabelsPrecedeTimes ? texts : texts.slice(1);

  return times.flatMap((time, index) => buildChapters(time, labels[index]));
}

/**
 * Returns the chapters in a video description, written as `0:00 Intro` or `Intro 0:00`. They can
 * all be on one line, because a single-line input replaces pasted line breaks with spaces.
 */
export function parseChapterList(text: string): Chapter[] {
  const lines = text.split('\n').filter(line => CHAPTER_TIME_PATTERN.test(line));
  return lines.flatMap(lines.length === 1 ? parseJoinedChapters : parseChapterLine);
}
