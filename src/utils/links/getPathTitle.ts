import { cleanTitle } from './cleanTitle';
import { decodeSegment } from './decodeSegment';
import type { ProviderMatch } from './providers/matchProvider';
import { splitPath } from './splitPath';

/** Matches the `.html` of `dovetails.html`. */
const PAGE_EXTENSION_PATTERN = /\.(?:[sx]?html?|php|aspx?|jsp|cfm|cgi)$/i;

/** Matches the `.pdf` of `plans.pdf`; rejects the `.03762` of `1706.03762`. */
const FILE_EXTENSION_PATTERN = /.\.[a-z][a-z\d]{1,4}$/i;

/** Matches the separators of `hand-cut_dovetails`. */
const WORD_SEPARATOR_PATTERN = /[\s_+-]+/;

/** Matches `3f2a9c1b7d4e`, `1234567` and `3AbCdE`; rejects `2024`, `css3` and `3d`. */
const IDENTIFIER_PATTERN = /\d{5}|\d[a-zA-Z]+\d|[a-zA-Z]\d+[a-zA-Z]{2}|(?:[a-z][A-Z].?){2}/;

/** Matches `123e4567-e89b-12d3-a456-426614174000`. */
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

/** Matches three consecutive letters, as in `dal`, or one CJK character, as in `寿司`. */
const WORD_PATTERN = /\p{L}{3}|[\u3040-\ud7af]/u;

/** Matches a whole segment that names a kind of page, such as `index` or `viewtopic`. */
const STRUCTURAL_SEGMENT_PATTERN =
  /^(?:index|default|home|amp|view|edit|print|details?|items?|posts?|articles?|pages?|watch|videos?|viewtopic|showthread|abs)$/i;

function formatSlug(slug: string, minWordCount: number): string | null {
  const words = slug
    .replace(PAGE_EXTENSION_PATTERN, '')
    .replace(UUID_PATTERN, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter(word => word !== '' && !IDENTIFIER_PATTERN.test(word));
  const text = words.join(' ');
  if (words.length < minWordCount) return null;
  if (!WORD_PATTERN.test(text) || STRUCTURAL_SEGMENT_PATTERN.test(text)) return null;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isFileName(segment: string): boolean {
  return FILE_EXTENSION_PATTERN.test(segment) && !PAGE_EXTENSION_PATTERN.test(segment);
}

/** Returns the file name in `url`, else its last readable slug as words. */
export function getPathTitle(url: URL, match: ProviderMatch | null): string | null {
  const { slug, ...identifiers } = match?.captures ?? {};
  const segments = splitPath(url)
    .filter(segment => !segment.startsWith('@') && !Object.values(identifiers).includes(segment))
    .map(segment => cleanTitle(decodeSegment(segment) ?? ''))
    .reverse();

  const [lastSegment = ''] = segments;
  if (!slug && isFileName(lastSegment)) return lastSegment;

  // A provider's single-word segments, such as `reel` and `comments`, are structural.
  const minWordCount = match && !slug ? 2 : 1;
  return segments.map(segment => formatSlug(segment, minWordCount)).find(Boolean) ?? null;
}
