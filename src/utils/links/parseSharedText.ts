import { MAX_LINKS_PER_SHARE, MAX_SHARED_TEXT_LENGTH, MAX_URL_LENGTH } from '@/constants/limits';

import { extractUrls } from './extractUrls';
import { isHttpUrl } from './isHttpUrl';
import { parseLink, type ParsedLink } from './parseLink';
import { suggestTitle } from './suggestTitle';

export type SharedTextErrorReason =
  'empty' | 'noLink' | 'textTooLong' | 'tooManyLinks' | 'urlTooLong';

export type SharedTextResult =
  | { kind: 'links'; links: [ParsedLink, ...ParsedLink[]]; suggestedTitle: string | null }
  | { kind: 'error'; reason: SharedTextErrorReason };

/** Parses shared or pasted text. Of links with one `normalizedUrl`, the first is kept. */
export function parseSharedText(text: string): SharedTextResult {
  if (text.length > MAX_SHARED_TEXT_LENGTH) return { kind: 'error', reason: 'textTooLong' };
  if (text.trim() === '') return { kind: 'error', reason: 'empty' };

  const linksByKey = new Map<string, ParsedLink>();
  for (const url of new Set(extractUrls(text))) {
    if (url.length > MAX_URL_LENGTH) return { kind: 'error', reason: 'urlTooLong' };
    if (!isHttpUrl(url)) continue;

    const link = parseLink(url);
    if (!linksByKey.has(link.normalizedUrl)) linksByKey.set(link.normalizedUrl, link);
    if (linksByKey.size > MAX_LINKS_PER_SHARE) return { kind: 'error', reason: 'tooManyLinks' };
  }

  const [firstLink, ...otherLinks] = linksByKey.values();
  if (!firstLink) return { kind: 'error', reason: 'noLink' };

  const suggestedTitle = otherLinks.length === 0 ? suggestTitle(text) : null;
  return { kind: 'links', links: [firstLink, ...otherLinks], suggestedTitle };
}
