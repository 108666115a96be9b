import { buildIndexText, buildInitialsText, isShortTerm } from './indexText';

// A term holds no quotation mark, so quoting it is enough to keep FTS5 from parsing it as syntax.
function buildWordStartPhrase(term: string): string {
  const isOneLetter = [...term].length === 1;
  return `"${isOneLetter ? buildInitialsText([term]) : buildIndexText([term])}"`;
}

function buildPhrase(term: string): string {
  return isShortTerm(term) ? buildWordStartPhrase(term) : `"${term}"`;
}

/** Returns the FTS5 expression for the saves that contain all of `terms`. */
export function buildMatchExpression(terms: readonly string[]): string {
  return terms.map(buildPhrase).join(' AND ');
}

/** Returns the FTS5 expression for the saves in whose title each of `terms` starts a word. */
export function buildTitleExpression(terms: readonly string[]): string {
  return `{title titleInitials} : (${terms.map(buildWordStartPhrase).join(' AND ')})`;
}
