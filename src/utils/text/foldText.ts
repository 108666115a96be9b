/** Matches any character outside ASCII, for example `é`. */
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Matches the typographic forms of the apostrophe, as in `м’ясо` and `мʼясо`. */
export const APOSTROPHE_PATTERN = /[‘’ʼ]/g;

/** What users type for a lowercase, decomposed character that is not just a letter plus accents. */
const REPLACEMENTS: Record<string, string> = {
  // й and ї are letters of their own in Ukrainian, not accented forms.
  'и\u0306': 'й',
  'і\u0308': 'ї',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  ґ: 'г',
  ς: 'σ',
  '♯': '#',
  '♭': 'b',
  '‘': "'",
  '’': "'",
  ʼ: "'",
};

/** Matches a key of REPLACEMENTS, such as `ß`, an accent, a soft hyphen or an emoji selector. */
const FOLDED_CHARACTER_PATTERN = new RegExp(
  [...Object.keys(REPLACEMENTS), '[\u0300-\u036f]', '\u00ad', '\ufe0f'].join('|'),
  'g'
);

/** Matches the `м'` of `м'ясо`: in Ukrainian the apostrophe does not separate words. */
const CYRILLIC_APOSTROPHE_PATTERN = /([\u0400-\u04ff])'/g;

/** Matches the shortest text that folds independently of its neighbours, such as `é` or `м’`. */
const FOLDING_UNIT_PATTERN = /[\u0400-\u04ff]\p{M}*['‘’ʼ]|[^]\p{M}*/gu;

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Removes case and accents: `Bœuf à la Straße` becomes `boeuf a la strasse`. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();

  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, character => REPLACEMENTS[character] ?? '')
    .replace(CYRILLIC_APOSTROPHE_PATTERN, '$1');
}

/** Returns, for each UTF-16 code unit of `foldText(text)`, the range of `text` that produced it. */
export function mapFoldedRanges(text: string): TextRange[] {
  return [...text.matchAll(FOLDING_UNIT_PATTERN)].flatMap(({ 0: unit, index }) =>
    Array<TextRange>(foldText(unit).length).fill({ start: index, end: index + unit.length })
  );
}
