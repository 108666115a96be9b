import { extractSearchWords } from '@/utils/text/extractSearchWords';

/** Bounds the size of the full-text expressions and highlight patterns of one query. */
export const MAX_QUERY_LENGTH = 200;

/** Returns the distinct folded words of `query`. A save matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(extractSearchWords(query.slice(0, MAX_QUERY_LENGTH)))];
}
