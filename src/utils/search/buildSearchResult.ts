import type { SaveSummary } from '@/types/save';
import { foldText } from '@/utils/text/foldText';

import { buildExcerpt } from './buildExcerpt';
import type { SearchField, SearchResult } from './searchTypes';

const MAX_MOMENT_MATCH_COUNT = 3;

// Short enough that the first match is within the visible lines on a narrow phone.
const TITLE_LEADING_LENGTH = 44;
const FIELD_LEADING_LENGTH = 40;

/** Returns the first field that contains each term, and the matching moments, which can be played. */
function selectMatchingFields(
  fields: readonly SearchField[],
  patterns: readonly RegExp[]
): SearchField[] {
  const foundPatterns = new Set<RegExp>();
  let momentCount = 0;

  return fields.filter(field => {
    const isPlayable = field.name === 'moment' && momentCount < MAX_MOMENT_MATCH_COUNT;
    const candidates = patterns.filter(pattern => isPlayable || !foundPatterns.has(pattern));
    if (candidates.length === 0) return false;

    const foldedText = foldText(field.text);
    const matchingPatterns = candidates.filter(pattern => foldedText.search(pattern) !== -1);
    if (matchingPatterns.length === 0) return false;

    matchingPatterns.forEach(pattern => foundPatterns.add(pattern));
    if (isPlayable) momentCount += 1;
    return true;
  });
}

/** Highlights `patterns`, one for each term, in the `fields` of `save`. */
export function buildSearchResult(
  save: SaveSummary,
  fields: readonly SearchField[],
  patterns: readonly RegExp[]
): SearchResult {
  const title = fields.find(field => field.name === 'title')?.text ?? '';

  return {
    save,
    titleSegments: buildExcerpt(title, patterns, TITLE_LEADING_LENGTH),
    fieldMatches: selectMatchingFields(fields, patterns)
      .filter(field => field.name !== 'title')
      .map(({ text, ...field }) => ({
        ...field,
        segments: buildExcerpt(text, patterns, FIELD_LEADING_LENGTH),
      })),
  };
}
