/** No key or keyboard suggestion inserts as many characters at once. */
const MIN_PASTE_LENGTH = 10;

/** Returns true when a paste changed `previousText` to `text`, also by replacing a selection. */
export function isPastedChange(previousText: string, text: string): boolean {
  const maxCommonLength = Math.min(previousText.length, text.length);

  let prefixLength = 0;
  while (prefixLength < maxCommonLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }

  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }

  return text.length - prefixLength - suffixLength >= MIN_PASTE_LENGTH;
}
