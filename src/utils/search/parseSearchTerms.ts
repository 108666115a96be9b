import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { extractSearchWords } from '@/utils/text/extractSearchWords';

/** Returns the distinct folded words of `query`. A save matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(extractSearchWords(query.slice(0, MAX_QUERY_LENGTH)))];
}
