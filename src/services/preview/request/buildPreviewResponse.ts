import type { PreviewResponse } from '@/types/preview';
import { getBareHost } from '@/utils/links/getBareHost';
import { parseHttpUrl } from '@/utils/links/parseHttpUrl';
import { parseLink } from '@/utils/links/parseLink';
import { matchProvider } from '@/utils/links/providers/matchProvider';
import { splitPath } from '@/utils/links/splitPath';

import type { DownloadedPage } from './downloadPage';
import { isHomeUrl } from '../isHomeUrl';
import { isInterstitialUrl } from '../isInterstitialUrl';
import { parsePreview } from '../parsePreview';

const EMPTY_RESPONSE: PreviewResponse = { preview: null, resolvedUrl: null };

/** Success, and the statuses with which a site refuses a robot at the item's real address. */
const EXISTING_ITEM_STATUSES = new Set([200, 403, 429, 503]);

/** Every deep link of an app can fall back to the same store listing. */
const APP_STORE_HOSTS = new Set(['apps.apple.com', 'itunes.apple.com', 'play.google.com']);

/** A home page does not describe a deep link, but it does describe a short link to it. */
function isDeepLink(originalUrl: URL, finalUrl: URL): boolean {
  const isSameSite = getBareHost(originalUrl) === getBareHost(finalUrl);
  return !isHomeUrl(originalUrl) && (isSameSite || splitPath(originalUrl).length > 1);
}

/** Sites redirect every removed page to the home page or to the page's section. */
function isSharedDestination(originalUrl: URL, finalUrl: URL): boolean {
  const sectionPrefix = `${splitPath(finalUrl).join('/')}/`;
  const isParentSection = splitPath(originalUrl).join('/').startsWith(sectionPrefix);
  return isParentSection || isHomeUrl(finalUrl) || APP_STORE_HOSTS.has(finalUrl.hostname);
}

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
  if (isHomeUrl(finalUrl) && isDeepLink(originalUrl, finalUrl)) return EMPTY_RESPONSE;
  if (isSharedDestination(originalUrl, finalUrl)) return { preview, resolvedUrl: null };

  const isItemUrl = page.html === null ? EXISTING_ITEM_STATUSES.has(page.status) : preview !== null;
  return { preview, resolvedUrl: isItemUrl ? page.url : null };
}
