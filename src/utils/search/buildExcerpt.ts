import { foldText, mapFoldedRanges, type TextRange } from '@/utils/text/foldText';

import { TOKEN_PATTERN } from './indexText';
import type { TextSegment } from './searchTypes';

/** More tokens than the lines of a result can show. */
const MAX_TOKEN_COUNT = 25;

const ELLIPSIS = '…';

/** Returns the ranges of `token` whose folded text matches, ordered by start. They can overlap. */
function findMatchRanges(token: string, patterns: readonly RegExp[]): TextRange[] {
  const foldedToken = foldText(token);
  const matchingPatterns = patterns.filter(pattern => foldedToken.search(pattern) !== -1);
  if (matchingPatterns.length === 0) return [];

  const sourceRanges = mapFoldedRanges(token);
  return matchingPatterns
    .flatMap(pattern => [...foldedToken.matchAll(pattern)])
    .map(({ 0: matchedText, index }) => ({
      start: sourceRanges[index]?.start ?? 0,
      end: sourceRanges[index + matchedText.length - 1]?.end ?? token.length,
    }))
    .sort((first, second) => first.start - second.start);
}

function splitIntoSegments(tokens: readonly string[], patterns: readonly RegExp[]): TextSegment[] {
  const segments: TextSegment[] = [];
  const appendText = (text: string, isMatch: boolean): void => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else if (text !== '') segments.push({ text, isMatch });
  };

  for (const [tokenIndex, token] of tokens.entries()) {
    if (tokenIndex > 0) appendText(' ', false);
    let offset = 0;
    for (const { start, end } of findMatchRanges(token, patterns)) {
      appendText(token.slice(offset, start), false);
      appendText(token.slice(Math.max(offset, start), end), true);
      offset = Math.max(offset, end);
    }
    appendText(token.slice(offset), false);
  }
  return segments;
}

/** Keeps the last `maxLength` characters of `text`, from the start of a word where one exists. */
function truncateStart(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;

  const ending = characters.slice(-maxLength).join('');
  return ELLIPSIS + ending.slice(ending.indexOf(' ') + 1);
}

/**
 * Returns the part of `text` around its first match as one line of segments, with at most
 * `maxLeadingLength` characters before that match. Without a match it is the start of `text`.
 */
export function buildExcerpt(
  text: string,
  patterns: readonly RegExp[],
  maxLeadingLength: number
): TextSegment[] {
  const tokens: string[] = text.match(TOKEN_PATTERN) ?? [];
  const firstMatchIndex = tokens.findIndex(token => findMatchRanges(token, patterns).length > 0);
  const startIndex = Math.max(0, firstMatchIndex);
  const endIndex = startIndex + MAX_TOKEN_COUNT;
  const endMarks = endIndex < tokens.length ? [ELLIPSIS] : [];
  const segments = splitIntoSegments(
    [...tokens.slice(startIndex, endIndex), ...endMarks],
    patterns
  );
  if (firstMatchIndex === -1) return segments;

  const tokenPrefix = segments[0]?.isMatch ? '' : segments.shift()?.text;
  const leadingText = [...tokens.slice(0, startIndex), tokenPrefix].join(' ');
  return [{ text: truncateStart(leadingText, maxLeadingLength), isMatch: false }, ...segments];
}
