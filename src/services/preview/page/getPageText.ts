import { cleanTitle } from '@/utils/links/cleanTitle';

import { decodeEntities } from './decodeEntities';
import type { PageData } from './PageData';

/** Matches what a broken template prints, such as `undefined` and `{{title}}`. */
const PLACEHOLDER_PATTERN = /^(?:undefined|null|\[object Object\]|\{\{.*\}\})$/;

/** Returns `rawText` as one decoded line, or null when it is blank or a placeholder. */
export function cleanPageText(rawText: string | null | undefined): string | null {
  if (!rawText) return null;

  // Many templates escape a value that was already escaped, as in `&amp;#39;`.
  const text = cleanTitle(decodeEntities(decodeEntities(rawText)));
  return text === '' || PLACEHOLDER_PATTERN.test(text) ? null : text;
}

/** Returns the text of the first of `keys` that `page` declares. */
export function getPageText(page: PageData, ...keys: string[]): string | null {
  return keys.map(key => cleanPageText(page.values.get(key))).find(Boolean) ?? null;
}
