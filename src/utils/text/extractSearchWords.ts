import { foldText } from './foldText';

/** Matches one word or emoji, for example `dal`, `c++`, `f#m7` or `🍕`. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}+#]*|\p{Extended_Pictographic}/gu;

/** Matches one kana or Han character, for example `寿`. These scripts put no space between words. */
const UNSPACED_LETTER_PATTERN = /[\u3041-\u30ff\u3400-\u9fff]\p{M}*/gu;

/** Returns the folded words of `text`. The search index and queries both use these. */
export function extractSearchWords(text: string): string[] {
  return foldText(text).replace(UNSPACED_LETTER_PATTERN, ' $& ').match(WORD_PATTERN) ?? [];
}
