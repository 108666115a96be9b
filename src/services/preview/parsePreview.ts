import type { Preview } from '@/types/preview';
import type { ContentType } from '@/types/save';
import { parseHttpUrl } from '@/utils/links/parseHttpUrl';
import { matchProvider } from '@/utils/links/providers/matchProvider';

import { findAuthor } from './findAuthor';
import { findImageUrl } from './findImageUrl';
import { findTitle } from './findTitle';
import { isHomeUrl } from './isHomeUrl';
import { isInterstitialPage } from './isInterstitialPage';
import { cleanPageText, getPageText } from './page/getPageText';
import type { PageData } from './page/PageData';
import { scanPage } from './page/scanPage';
import { readProviderFields } from './providerRules/readProviderFields';
import { createSiteNameMatcher, listSiteNames } from './siteNames';

const CONTENT_TYPES_BY_OG_TYPE = new Map<string, ContentType>([
  ['video', 'video'],
  ['article', 'article'],
  ['recipe', 'article'],
  ['podcast', 'podcast'],
  ['audio', 'podcast'],
]);

function getContentType(page: PageData): ContentType | null {
  const [ogType = ''] = getPageText(page, 'og:type')?.toLowerCase().split('.') ?? [];
  return CONTENT_TYPES_BY_OG_TYPE.get(ogType) ?? null;
}

function hasAllFields(page: PageData, url: URL): boolean {
  const title = getPageText(page, 'og:title');
  if (!title || !page.values.has('og:image')) return false;

  const providerFields = readProviderFields(page, matchProvider(url));
  if (providerFields.title && providerFields.creator) return true;

  const isSiteName = createSiteNameMatcher(page, url);
  return !isSiteName(title) && findAuthor(page, url) !== null;
}

/**
 * Returns what `html`, served at `url`, declares about its item. Returns null for a consent, login,
 * bot-challenge or error page, and for a page that describes no item.
 */
export function parsePreview(html: string, url: string): Preview | null {
  const pageUrl = parseHttpUrl(url);
  if (!pageUrl) return null;

  const page = scanPage(html, scannedPage => hasAllFields(scannedPage, pageUrl));
  const match = matchProvider(pageUrl);
  const providerFields = readProviderFields(page, match);
  if (!providerFields.title && isInterstitialPage(page, pageUrl)) return null;

  const homeTitle = isHomeUrl(pageUrl) ? getPageText(page, 'og:title', 'document:title') : null;
  const title = cleanPageText(providerFields.title) ?? findTitle(page, pageUrl) ?? homeTitle;
  const imageUrl = findImageUrl(page, pageUrl, providerFields.imageUrl);
  // A provider's page without an item title is a login or error page, whose image is the logo.
  if (!title && (match || !imageUrl)) return null;

  const creator =
    cleanPageText(providerFields.creator) ??
    findAuthor(page, pageUrl) ??
    listSiteNames(page, pageUrl)[0] ??
    null;
  return { title, creator, imageUrl, contentType: getContentType(page) };
}
