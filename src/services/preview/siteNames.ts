import { getBareHost } from '@/utils/links/getBareHost';
import { matchProvider } from '@/utils/links/providers/matchProvider';

import { cleanPageText } from './page/getPageText';
import { listItemValues } from './page/jsonLd';
import type { PageData } from './page/PageData';

/** Matches the spaces and punctuation in which `Serious Eats` and `seriouseats` differ. */
const PUNCTUATION_PATTERN = /[\s\-–—|·•:.,'’!_/]+/g;

/** Matches the ` | ` of `Dal | Serious Eats`. */
export const TITLE_SEPARATOR_PATTERN = / (?:[-–—|·•»/@]|::?) /g;

/** Returns the form of `name` in which case, spaces and punctuation make no difference. */
export function foldName(name: string): string {
  return name.toLowerCase().replace(PUNCTUATION_PATTERN, '');
}

/** Returns the names of the site that serves `page`, the most reliable first. */
export function listSiteNames(page: PageData, url: URL): string[] {
  return [
    page.values.get('og:site_name'),
    matchProvider(url)?.provider.name,
    listItemValues(page.jsonLdNodes, ['publisher'])[0],
    page.values.get('application-name'),
  ].flatMap(name => cleanPageText(name) ?? []);
}

/** Returns a predicate for a text that is only the site's name, its host, or one of `aliases`. */
export function createSiteNameMatcher(
  page: PageData,
  url: URL,
  aliases: string[] = []
): (text: string) => boolean {
  const names = [...listSiteNames(page, url), url.hostname, getBareHost(url), ...aliases];
  const foldedNames = new Set(names.map(foldName));
  return text => foldedNames.has(foldName(text));
}
