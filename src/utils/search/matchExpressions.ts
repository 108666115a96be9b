import { buildIndexText, buildInitialsText, isShortTerm } from './indexText';

const TITLE_COLUMNS = '{title titleInitials}';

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

/**
 * Returns FTS5 expressions for subsets of the matches of `terms`, most relevant first: title before
 * other fields, and the start of a word before its middle. The last one selects every match. Unlike
 * bm25, this never ranks a note above a title, and reads a page without scoring every match.
 */
export function buildRankExpressions(terms: readonly string[]): string[] {
  const allTerms = buildMatchExpression(terms);
  const allWordStarts = terms.map(buildWordStartPhrase).join(' AND ');
  const anyTermInTitle = `${TITLE_COLUMNS} : (${terms.map(buildPhrase).join(' OR ')})`;
  const expressions = [
    `${TITLE_COLUMNS} : (${allWordStarts})`,
    terms.length === 1 ? anyTermInTitle : `${allTerms} AND ${anyTermInTitle}`,
    allWordStarts,
    allTerms,
  ];
  return [...new Set(expressions)];
}
