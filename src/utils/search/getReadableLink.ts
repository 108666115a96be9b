import type { Save } from '@/types/save';
import { decodeSegment } from '@/utils/links/decodeSegment';
import { getDisplayHost } from '@/utils/links/getDisplayHost';
import { parseHttpUrl } from '@/utils/links/parseHttpUrl';
import { splitPath } from '@/utils/links/splitPath';

/** Matches the separators of `hand-cut_dovetails.html`. */
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;

/** Matches `useEffect` and `css3`; rejects identifiers such as `3f2a9c1b` and `48213`. */
const READABLE_WORD_PATTERN = /^[\p{L}\p{M}]+\d?$/u;

function getReadableSegment(segment: string): string {
  const words = (decodeSegment(segment) ?? '').split(SEPARATOR_PATTERN);
  return words.filter(word => READABLE_WORD_PATTERN.test(word)).join(' ');
}

/** Returns the host and the words of the path: `react.dev › reference › react › useEffect`. */
export function getReadableLink({ url, sourceKind }: Pick<Save, 'url' | 'sourceKind'>): string {
  // A platform's path words, such as `watch` and `reel`, would match all of its saves.
  const parsedUrl = sourceKind === 'web' ? parseHttpUrl(url) : null;
  const segments = parsedUrl ? splitPath(parsedUrl).map(getReadableSegment) : [];
  return [getDisplayHost(url), ...segments].filter(Boolean).join(' › ');
}
