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

/** Each word gets a leading space, so that a query can tell the start of a word from its middle. */
export function buildIndexText(words: readonly string[]): string {
  return ['', ...words].join(' ');
}

/** Pads each distinct first letter of `words` to a trigram, which a one-letter term can look up. */
export function buildInitialsText(words: readonly string[]): string {
  const initials = new Set(words.map(([initial]) => initial));
  return ['', ...initials].join('  ');
}
