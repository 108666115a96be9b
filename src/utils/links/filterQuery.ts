import { getParameterName } from './getParameterName';

/**
 * Returns the raw `name=value` segments of the query of `url` whose name satisfies `isKept`.
 * URLSearchParams would re-encode them, and corrupt escapes that are not UTF-8.
 */
export function filterQuery(url: URL, isKept: (name: string) => boolean): string[] {
  return url.search
    .slice(1)
    .split('&')
    .filter(segment => segment !== '' && isKept(getParameterName(segment)));
}
