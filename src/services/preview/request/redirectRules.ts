import { getBareHost } from '@/utils/links/getBareHost';
import { matchProvider } from '@/utils/links/providers/matchProvider';
import { splitPath } from '@/utils/links/splitPath';

import { isHomeUrl } from '../isHomeUrl';

/** Every deep link of an app can fall back to the same store listing. */
const APP_STORE_HOSTS = new Set(['apps.apple.com', 'itunes.apple.com', 'play.google.com']);
/** Matches `/3AbCdE` and `/d/3AbCdE`; rejects `/2019/rye`. */
const SHORT_PATH_PATTERN = /^(?:\/\w{1,2})?\/[^/]+\/?$/;

function isSameSite(originalUrl: URL, finalUrl: URL): boolean {
  return getBareHost(originalUrl) === getBareHost(finalUrl);
}

function isProviderItem(url: URL): boolean {
  const contentType = matchProvider(url)?.route?.contentType ?? 'web';
  return contentType !== 'web';
}

function isShortLink(originalUrl: URL, finalUrl: URL): boolean {
  const isOwnSlug = isSameSite(originalUrl, finalUrl) && originalUrl.pathname.includes('-');
  return SHORT_PATH_PATTERN.test(originalUrl.pathname) && !isOwnSlug;
}

function isParentSection(originalUrl: URL, finalUrl: URL): boolean {
  const sectionPrefix = `${splitPath(finalUrl).join('/')}/`;
  return splitPath(originalUrl).join('/').startsWith(sectionPrefix);
}

/** A moved page keeps its name: `/2019/rye.html` becomes `/recipes/rye`. */
function isMovedPage(originalUrl: URL, finalUrl: URL): boolean {
  const [pageName = ''] = splitPath(originalUrl).at(-1)?.split('.') ?? [];
  return finalUrl.pathname.includes(`/${pageName}`);
}

/** A home page does not describe a deep link, but it does describe a short link to it. */
export function isHomeFallback(originalUrl: URL, finalUrl: URL): boolean {
  const isDeepLink = isSameSite(originalUrl, finalUrl) || splitPath(originalUrl).length > 1;
  return isHomeUrl(finalUrl) && !isHomeUrl(originalUrl) && isDeepLink;
}

/**
 * Returns whether a redirect leads to the item of `originalUrl`. Sites also redirect all of their
 * removed or paid pages to one section, feed or offer.
 */
export function isRedirectToSameItem(originalUrl: URL, finalUrl: URL): boolean {
  if (isHomeUrl(finalUrl) || APP_STORE_HOSTS.has(finalUrl.hostname)) return false;
  if (isParentSection(originalUrl, finalUrl)) return false;
  if (isProviderItem(finalUrl) || isMovedPage(originalUrl, finalUrl)) return true;

  return !isProviderItem(originalUrl) && isShortLink(originalUrl, finalUrl);
}
