import { isShortTerm, WORD_START_MARKER } from './indexText';

// A term holds no quotation mark, so quoting it is enough to keep FTS5 from parsing it as syntax.
function buildWordStartPhrase(term: string): string {
  return `"${WORD_START_MARKER}${term}"`;
}

function buildPhrase(term: string): string {
  return isShortTerm(term) ? buildWordStartPhrase(term) : `"${term}"`;
}

/** Returns the FTS5 expression for the saves that contain all of `terms`. */
export function buildMatchExpression(terms: readonly string[]): string {
  return terms.map(buildPhrase).join(' AND ');
}

/**
 * Partitions the matches of `terms` into FTS5 expressions, most relevant first: title before other
 * fields, and the start of a word before its middle. Unlike bm25, this never ranks a note above a
 * title, and a page is read without scoring every match.
 */
export function buildRankExpressions(terms: readonly string[]): string[] {
  const allTerms = buildMatchExpression(terms);
  const allWordStarts = terms.map(buildWordStartPhrase).join(' AND ');
  const anyTerm = terms.map(buildPhrase).join(' OR ');
  const conditions = [
    ...new Set([
      `title : (${allWordStarts})`,
      `title : (${allTerms})`,
      ...(terms.length > 1 ? [`${allTerms} AND title : (${anyTerm})`] : []),
      allWordStarts,
      allTerms,
    ]),
  ];
  return conditions.map(
    (condition, rank) => `(${[condition, ...conditions.slice(0, rank)].join(') NOT (')})`
  );
}
