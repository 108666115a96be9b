import type { PreviewResponse } from '@/types/preview';
import { parseHttpUrl } from '@/utils/links/parseHttpUrl';
import { parseLink } from '@/utils/links/parseLink';
import { matchProvider } from '@/utils/links/providers/matchProvider';

import type { DownloadedPage } from './downloadPage';
import { isHomeFallback, isRedirectToSameItem } from './redirectRules';
import { isInterstitialUrl } from '../isInterstitialUrl';
import { parsePreview } from '../parsePreview';

const EMPTY_RESPONSE: PreviewResponse = { preview: null, resolvedUrl: null };

/** Success, and the statuses with which a site refuses a robot at the item's real address. */
const EXISTING_ITEM_STATUSES = new Set([200, 403, 429, 503]);

/**
 * Interprets the response to a request for `requestUrl`. `resolvedUrl` becomes a duplicate key, so
 * it is null for any destination that unrelated links can share.
 */
export function buildPreviewResponse(requestUrl: string, page: DownloadedPage): PreviewResponse {
  const finalUrl = parseHttpUrl(page.url);
  if (!finalUrl) return EMPTY_RESPONSE;

  const preview = page.html === null ? null : parsePreview(page.html, page.url);
  const isRedirected = parseLink(page.url).normalizedUrl !== parseLink(requestUrl).normalizedUrl;
  if (!isRedirected) return { preview, resolvedUrl: null };
  if (matchProvider(finalUrl)?.canonicalUrl) return { preview, resolvedUrl: page.url };
  if (isInterstitialUrl(finalUrl)) return EMPTY_RESPONSE;

  const originalUrl = new URL(requestUrl);
  if (isHomeFallback(originalUrl, finalUrl)) return EMPTY_RESPONSE;
  if (!isRedirectToSameItem(originalUrl, finalUrl)) return { preview, resolvedUrl: null };

  const isItemUrl = page.html === null ? EXISTING_ITEM_STATUSES.has(page.status) : preview !== null;
  return { preview, resolvedUrl: isItemUrl ? page.url : null };
}
