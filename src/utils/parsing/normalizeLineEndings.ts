/** Matches `\r\n`, a lone `\r`, and the `\r\r\n` of a file that was converted twice. */
const LINE_ENDING_PATTERN = /\r\r\n|\r\n?/g;

export function normalizeLineEndings(text: string): string {
  return text.replace(LINE_ENDING_PATTERN, '\n');
}
