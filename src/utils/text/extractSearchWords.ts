import { foldText } from './foldText';

/** Matches one word or emoji, for example `dal`, `c++`, `f#m7` or `🍕`. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}+#]*|\p{Extended_Pictographic}/gu;

/** Returns the folded words of `text`. The search index and queries both use these. */
export function extractSearchWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}
