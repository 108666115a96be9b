import { cleanPageText } from './page/getPageText';
import { listItemValues } from './page/jsonLd';
import type { PageData } from './page/PageData';
import { createSiteNameMatcher } from './siteNames';

const SECONDARY_AUTHOR_KEYS = [
  'article:author',
  'og:article:author',
  'parsely-author',
  'sailthru.author',
  'citation_author',
  'dc.creator',
  'dcterms.creator',
  'itemprop:author',
  'byl',
];

const MAX_AUTHOR_LENGTH = 100;

/** Matches the `By ` of `By Ana Ruiz`. `Von` and `De` also start surnames, so they stay. */
const BYLINE_PREFIX_PATTERN = /^(?:(?:written |posted |recipe )?by|por|par|автор):? /i;

/** Matches a URL, e-mail address, id or CMS default, such as `https://x.com/ana` or `admin`. */
const NON_NAME_PATTERN =
  /^(?:https?:|\/|www\.)|^\S+@\S+\.\S+$|^(?:[\d\s,-]+|admin|administrator|unknown|author)$/i;

/** Returns the person or channel that the metadata of `page` names as its author. */
export function findAuthor(page: PageData, url: URL): string | null {
  const isSiteName = createSiteNameMatcher(page, url);
  const candidates = [
    page.values.get('author'),
    ...listItemValues(page.jsonLdNodes, ['partOfSeries', 'author', 'creator', 'byArtist']),
    ...SECONDARY_AUTHOR_KEYS.map(key => page.values.get(key)),
  ];

  for (const candidate of candidates) {
    const name = cleanPageText(candidate)?.replace(BYLINE_PREFIX_PATTERN, '');
    const isName = name && name.length <= MAX_AUTHOR_LENGTH && !NON_NAME_PATTERN.test(name);
    if (isName && !isSiteName(name)) return name;
  }
  return null;
}
