import { parseJson } from '@/utils/parsing/parseJson';

import type { PageData } from './PageData';

/** Matches the JSON string at the start of `"Say \"hi\"","id":1`. */
const JSON_STRING_PATTERN = /^"(?:[^"\\]|\\.)*"/;

const MAX_VALUE_LENGTH = 20_000;

/**
 * Returns the first string field `fieldName` that follows `objectMarker`, in the state
 * that a page embeds in a script. That state can be a megabyte, so only the field is parsed.
 */
export function findScriptValue(
  page: PageData,
  objectMarker: string,
  fieldName: string
): string | null {
  const fieldMarker = `"${fieldName}":"`;
  const script = page.scripts.find(source => source.includes(objectMarker)) ?? '';
  const fieldIndex = script.indexOf(fieldMarker, script.indexOf(objectMarker));
  if (fieldIndex === -1) return null;

  const quoteIndex = fieldIndex + fieldMarker.length - 1;
  const match = JSON_STRING_PATTERN.exec(script.slice(quoteIndex, quoteIndex + MAX_VALUE_LENGTH));
  const value = match && parseJson(match[0]);
  return typeof value === 'string' && value !== '' ? value : null;
}
