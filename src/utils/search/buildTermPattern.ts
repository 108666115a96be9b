import { isShortTerm } from './indexText';

/** Matches a term of a script that puts spaces between words: `js` or `7`, but not `寿` or `🍕`. */
const SPACED_TERM_PATTERN = /^[\p{Ll}\p{N}]/u;

const WORD_START_SOURCE = '(?<![\\p{Ll}\\p{N}])';
const OPTIONAL_JOINER_SOURCE = "[.'-]*";

/** Returns a pattern that finds `term` in folded text wherever the search index finds it. */
export function buildTermPattern(term: string): RegExp {
  // `+` is the only character of a term that is special in a pattern.
  const source = [...term].join(OPTIONAL_JOINER_SOURCE).replaceAll('+', '\\+');
  const isWordStartOnly = isShortTerm(term) && SPACED_TERM_PATTERN.test(term);
  return new RegExp(isWordStartOnly ? WORD_START_SOURCE + source : source, 'gu');
}
