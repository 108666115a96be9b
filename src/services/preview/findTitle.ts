import { cleanPageText } from './page/getPageText';
import { listItemValues } from './page/jsonLd';
import type { PageData } from './page/PageData';
import { createSiteNameMatcher, TITLE_SEPARATOR_PATTERN } from './siteNames';

/** Matches `TikTok - Make Your Day`, the title of a page that a provider serves without its item. */
const SLOGAN_PATTERN = /^(TikTok|Reddit|Spotify)(?: [-–]|:) /;

/** Matches a title that is only an address, such as `https://example.com/a`. */
const URL_TITLE_PATTERN = /^https?:\/\/\S+$/;

function removeSiteSuffix(title: string, isSiteName: (text: string) => boolean): string {
  for (const separator of title.matchAll(TITLE_SEPARATOR_PATTERN)) {
    const suffix = title.slice(separator.index + separator[0].length);
    if (isSiteName(suffix)) return title.slice(0, separator.index);
  }
  return title;
}

/** Returns the first title of `page` that names its item, and not only the site. */
export function findTitle(page: PageData, url: URL): string | null {
  const domainLabels = url.hostname.split('.').slice(-2, -1);
  const isSiteName = createSiteNameMatcher(page, url, domainLabels);
  const candidates = [
    page.values.get('og:title'),
    page.values.get('twitter:title'),
    ...listItemValues(page.jsonLdNodes, ['headline', 'name']),
    page.values.get('title'),
    page.values.get('itemprop:headline'),
    page.values.get('document:title'),
  ];

  for (const candidate of candidates) {
    const title = cleanPageText(candidate);
    if (
      title &&
      !URL_TITLE_PATTERN.test(title) &&
      !isSiteName(SLOGAN_PATTERN.exec(title)?.[1] ?? title)
    ) {
      return removeSiteSuffix(title, isSiteName);
    }
  }
  return null;
}
