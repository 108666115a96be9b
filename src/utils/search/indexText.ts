import { extractSearchWords } from '@/utils/text/extractSearchWords';

/** Precedes each indexed word, so that even its first letter forms a trigram that marks a start. */
export const WORD_START_MARKER = '  ';

const TRIGRAM_LENGTH = 3;

/** Matches the punctuation inside `Node.js`, `Wi-Fi` and `don’t`. */
const JOINER_PATTERN = /[.'’-](?=\S)/g;

/** Matches a run of characters between spaces, for example `(Node.js),`. */
export const TOKEN_PATTERN = /\S+/g;

/** Whether `term` is shorter than a trigram, and therefore matches only at the start of a word. */
export function isShortTerm(term: string): boolean {
  return [...term].length < TRIGRAM_LENGTH;
}

/** Returns the punctuated words of `text` in their joined spelling: `Nodejs` for `Node.js`. */
export function listJoinedSpellings(text: string): string[] {
  const tokens = text.match(TOKEN_PATTERN) ?? [];
  return tokens
    .filter(token => token.search(JOINER_PATTERN) !== -1)
    .map(token => token.replace(JOINER_PATTERN, ''));
}

export function buildIndexText(texts: readonly string[]): string {
  return ['', ...extractSearchWords(texts.join(' '))].join(WORD_START_MARKER);
}
