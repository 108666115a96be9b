import { filterQuery } from './filterQuery';
import { getBareHost } from './getBareHost';
import { getParameterName } from './getParameterName';
import { isTrackingParameter } from './isTrackingParameter';
import type { ProviderMatch } from './providers/matchProvider';

/** Matches `%d0` and `%2F`. */
const ESCAPE_PATTERN = /%[\da-f]{2}/gi;

/** Matches a character such as `a`, `~` or `(`, which means the same escaped and unescaped. */
const UNRESERVED_CHARACTER_PATTERN = /[\w.~!'()*@-]/;

/** Matches `#step-2`; rejects the client-side routes `#/lesson/1`, `#gid=4` and `#12`. */
const ANCHOR_PATTERN = /^#[a-z%_][\w%.:()-]*$/i;

/** Matches `#c291bmQo` and `#a3f9c1`: an id or encoded state, from which a script builds the page. */
const ENCODED_VALUE_PATTERN = /[a-z][A-Z]|\d[a-z]+\d/;
/** Matches `/` and `/course/index.html`, where a single-page app can route by `#scales`. */
const APP_PATH_PATTERN = /^\/$|\/index\.html?$/;
const TEXT_FRAGMENT_DELIMITER = ':~:';

function normalizeEscapes(text: string): string {
  return text.replace(ESCAPE_PATTERN, escape => {
    const character = String.fromCharCode(parseInt(escape.slice(1), 16));
    return UNRESERVED_CHARACTER_PATTERN.test(character) ? character : escape.toUpperCase();
  });
}

/** Ignores values, because the order of a repeated parameter can be significant. */
function compareParameterNames(firstSegment: string, secondSegment: string): number {
  const firstName = getParameterName(firstSegment);
  const secondName = getParameterName(secondSegment);
  if (firstName === secondName) return 0;
  return firstName < secondName ? -1 : 1;
}

/** Returns the fragment of `url` when it can select a page, and not only a position in one. */
function getRouteFragment(url: URL, isPageParameter: (name: string) => boolean): string {
  const [fragment = ''] = url.hash.split(TEXT_FRAGMENT_DELIMITER);
  const parameterName = getParameterName(fragment.slice(1));
  if (!parameterName || !isPageParameter(parameterName)) return '';

  const isAnchor = ANCHOR_PATTERN.test(fragment) && !ENCODED_VALUE_PATTERN.test(fragment);
  return isAnchor && !APP_PATH_PATTERN.test(url.pathname) ? '' : fragment;
}

/** Returns the duplicate key of `url`, which is itself an https URL. */
export function buildNormalizedUrl(url: URL, match: ProviderMatch | null): string {
  if (match?.canonicalUrl) return match.canonicalUrl;

  const isPageParameter = (name: string): boolean =>
    !isTrackingParameter(name) &&
    !match?.provider.trackingParameters?.includes(name) &&
    !match?.provider.timeParameters?.includes(name);

  const host = match?.canonicalHost ?? getBareHost(url);
  const port = url.port && `:${url.port}`;
  const path = url.pathname.endsWith('/') ? url.pathname.slice(0, -1) : url.pathname;
  const query = filterQuery(url, isPageParameter)
    .map(segment => normalizeEscapes(segment).replaceAll('%20', '+'))
    .sort(compareParameterNames)
    .join('&');
  const search = query && `?${query}`;
  return `https://${host}${port}${normalizeEscapes(path)}${search}${getRouteFragment(url, isPageParameter)}`;
}
