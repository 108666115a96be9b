import { z } from 'zod';

import { parseJson } from '@/utils/parsing/parseJson';

/** Matches the separators of `bread, rye`, `bread|rye` and `bread;rye`. */
const TAG_SEPARATOR_PATTERN = /[,|;\n]/;

const tagArraySchema = z.array(z.string());

function parseNameArray(text: string): string[] | undefined {
  return tagArraySchema.safeParse(parseJson(text) ?? parseJson(text.replaceAll("'", '"'))).data;
}

/** Reads `["bread","rye"]`, `['bread', 'rye']`, or names between separators. */
export function parseTagList(text: string): string[] {
  const jsonNames = text.startsWith('[') ? parseNameArray(text) : null;
  return (jsonNames ?? text.split(TAG_SEPARATOR_PATTERN)).map(name => name.trim()).filter(Boolean);
}

/** The inverse of `parseTagList`. It uses JSON only where commas would change the names. */
export function formatTagList(names: readonly string[]): string {
  const requiresJson = names.some(name => name.startsWith('[') || TAG_SEPARATOR_PATTERN.test(name));
  return requiresJson ? JSON.stringify(names) : names.join(', ');
}
