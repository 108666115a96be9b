/** What linkifyjs would keep in a URL, although prose and markup put it beside one. */
const DELIMITER_PATTERNS = {
  /** Matches `»`, `…` and `。`. */
  punctuation: /[<>"`«»“”„…、。「」『』【】《》！（），：；？]/g,
  /** Matches the last character of `‘example.com/a’`; rejects the apostrophe of `м’ясо`. */
  closingQuote: /’(?=[\s.,!?]|$)/g,
  /** Matches the dash of `example.com/a—good`; rejects that of `/wiki/Київ_—_Львів`. */
  emDash: /(?<=[a-z\d/])—/gi,
  /** Matches zero-width spaces and direction marks, such as U+200E. */
  invisibleCharacter: /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g,
  /** Matches `←`, `⭐` and `😀`. */
  pictograph: /[\u2190-\u21ff\u2300-\u23ff\u25a0-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]/g,
  /** Matches `**`, `||` and the `]` of `[example.com/a](example.com/a)`. */
  markdown: /\*\*|\|\||\](?=\()/g,
  /** Matches the comma of `https://a.example,https://b.example`. */
  listSeparator: /[,;|](?=https?:\/\/)/g,
};
/** Matches `_https://example.com_` and captures the link. An unpaired `_` can end a video id. */
const EMPHASISED_LINK_PATTERN = /(?<!\S)([_*~])(https?:\/\/\S+)\1(?!\w)/g;

/** Replaces the delimiters of links with spaces. Offsets in the result also apply to `text`. */
export function maskDelimiters(text: string): string {
  let maskedText = text;
  for (const pattern of Object.values(DELIMITER_PATTERNS)) {
    maskedText = maskedText.replace(pattern, delimiter => ' '.repeat(delimiter.length));
  }
  return maskedText.replace(EMPHASISED_LINK_PATTERN, ' $2 ');
}
