/**
 * Matches up to 1,000 characters that end with a non-empty line, else at a space, else anywhere:
 * a whole short note, or the first paragraphs of a long one.
 */
const TEXT_BLOCK_PATTERN = /[^]{0,999}.(?:\n|$)|[^]{1,1000}\s|[^]{1,1000}/gu;

/** Matches the final line break of `first\nsecond\n`. */
const FINAL_LINE_BREAK_PATTERN = /\n$/;

/** Splits `text` into blocks to stack vertically. A native text view has a maximum height. */
export function splitTextBlocks(text: string): string[] {
  const blocks = text.match(TEXT_BLOCK_PATTERN) ?? [];
  return blocks.map(block => block.replace(FINAL_LINE_BREAK_PATTERN, ''));
}
