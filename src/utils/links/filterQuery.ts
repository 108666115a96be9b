import { getParameterName } from './getParameterName';

/**
 * Returns the raw `name=value` segments of the query of `url` whose name satisfies `predicate`.
 * URLSearchParams would re-encode them, and corrupt escapes that are not UTF-8.
 */
export function filterQuery(url: URL, predicate: (name: string) => boolean): string[] {
  return url.search
    .slice(1)
    .split('&')
    .filter(segment => segment !== '' && predicate(getParameterName(segment)));
}
