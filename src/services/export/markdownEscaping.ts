import { normalizeLineEndings } from '@/utils/parsing/normalizeLineEndings';

/** Matches the characters of inline syntax, such as the `*` of `*bold*` and the `&` of `&amp;`. */
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>#|~$]|&(?=#?\w+;)/g;

/** Matches what makes a line a list item or a heading's underline: `-`, `=`, or the `.` of `1. `. */
const BLOCK_SYNTAX_PATTERN = /^[-+=]|(?<=^\d{1,9})[.)](?=\s|$)/;

/** Matches the line break of `a\nb`, but not those around an empty line. */
const SINGLE_LINE_BREAK_PATTERN = /(?<!\n)\n(?!\n)/g;

/** Matches the characters that a link destination cannot hold, such as a space or `>`. */
const FORBIDDEN_DESTINATION_PATTERN = /[\s<>\\]/g;

/** Matches the `(` and `)` of `/Dal_(dish)`, and the `&` of `&copy;`. */
const DESTINATION_SYNTAX_PATTERN = /[()]|&(?=#?\w+;)/g;

/** Trims `line`, because indentation would make it a code block. */
function escapeLine(line: string): string {
  return line.trim().replace(INLINE_SYNTAX_PATTERN, '\\$&').replace(BLOCK_SYNTAX_PATTERN, '\\$&');
}

/** Escapes `text` for a heading, a list item or a link label, which must stay on one line. */
export function escapeInline(text: string): string {
  return normalizeLineEndings(text).split('\n').map(escapeLine).join(' ');
}

/** Escapes `text` and keeps its line breaks, which Markdown shows only after two spaces. */
export function escapeParagraphs(text: string): string {
  const lines = normalizeLineEndings(text).split('\n').map(escapeLine);
  return lines.join('\n').replace(SINGLE_LINE_BREAK_PATTERN, '  \n');
}

export function formatLink(label: string, url: string): string {
  const destination = url
    .replace(FORBIDDEN_DESTINATION_PATTERN, encodeURIComponent)
    .replace(DESTINATION_SYNTAX_PATTERN, '\\$&');
  return `[${escapeInline(label)}](${destination})`;
}
