import { APOSTROPHE_PATTERN } from './foldText';

/** Matches a run of whitespace, for example two spaces or a tab. */
const WHITESPACE_PATTERN = /\s+/g;

/** Returns the value on which Topic names are unique. Case is ignored; accents are not. */
export function buildTopicKey(name: string): string {
  const normalizedName = name
    .normalize('NFKC')
    .replace(WHITESPACE_PATTERN, ' ')
    .replace(APOSTROPHE_PATTERN, "'")
    .trim();
  // The round trip through upper case equates ẞ, ß and ss.
  return normalizedName.toLowerCase().toUpperCase().toLowerCase();
}
