/** Matches a raw line break or tab, which hand-written JSON often has inside its strings. */
const CONTROL_CHARACTER_PATTERN = /[\n\r\t]/g;

/** Returns null for malformed JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(CONTROL_CHARACTER_PATTERN, ' '));
  } catch {
    return null;
  }
}
