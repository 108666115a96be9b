/** Matches an empty line, and a rule or code fence such as `---` or `|:--|`. */
const DECORATION_PATTERN = /^[\s\-=_*`|:]*$/;

export function hasContent(text: string): boolean {
  return !DECORATION_PATTERN.test(text);
}
