import { getBareHost } from '../getBareHost';
import { splitPath } from '../splitPath';
import { findProvider } from './findProvider';
import type { Provider, Route } from './Provider';

/** Matches the `m.` of `m.youtube.com` and of `en.m.wikipedia.org`. */
const MOBILE_LABEL_PATTERN = /(?<=^|\.)(?:m|mobile)\.(?=[^.]+\.)/;

/** Matches the `:id` of `https://vimeo.com/:id`. */
const PLACEHOLDER_PATTERN = /:[a-z]+/g;
/** Matches `123`; rejects `create`. */
const NUMBER_PATTERN = /^\d+$/;

type Captures = Partial<Record<string, string>>;

export interface ProviderMatch {
  provider: Provider;
  /** The host that all mirrors of the URL's host share. */
  canonicalHost: string;
  route: Route | null;
  captures: Captures;
  canonicalUrl: string | null;
}

function matchSegments(patternSegments: string[], segments: string[]): Captures | null {
  const captures: Captures = {};
  for (const [index, patternSegment] of patternSegments.entries()) {
    if (patternSegment === '*') return captures;

    const segment = segments[index] ?? '';
    const [prefix = '', name] = patternSegment.split(':');
    const isMatch = name ? segment.startsWith(prefix) && segment !== prefix : segment === prefix;
    if (!isMatch) return null;
    if (name === 'number' && !NUMBER_PATTERN.test(segment)) return null;
    if (name) captures[name] = segment.slice(prefix.length);
  }
  return patternSegments.length === segments.length ? captures : null;
}

/** Returns null when a placeholder of `template` has no value. */
function fillTemplate(template: string, captures: Captures, url: URL): string | null {
  const getValue = (placeholder: string): string => {
    const name = placeholder.slice(1);
    return captures[name] ?? encodeURIComponent(url.searchParams.get(name) ?? '');
  };
  const hasAllValues = template.match(PLACEHOLDER_PATTERN)?.every(getValue);
  return hasAllValues ? template.replace(PLACEHOLDER_PATTERN, getValue) : null;
}

/** Returns the provider of `url` with its first matching route, or null for an unknown host. */
export function matchProvider(url: URL): ProviderMatch | null {
  const host = getBareHost(url).replace(MOBILE_LABEL_PATTERN, '');
  const provider = findProvider(host);
  if (!provider) return null;

  const [primaryHost = host] = provider.hosts;
  const canonicalHost = provider.hosts.includes(host) ? primaryHost : host;
  const hasOwnPatterns = provider.routes.some(route =>
    route.patterns.some(pattern => pattern.startsWith(`${host}/`))
  );
  const segments = [hasOwnPatterns ? host : '', ...splitPath(url)];

  for (const route of provider.routes) {
    for (const pattern of route.patterns) {
      const captures = matchSegments(pattern.split('/'), segments);
      if (!captures) continue;

      const canonicalUrl = route.canonicalUrl
        ? fillTemplate(route.canonicalUrl, { host, ...captures }, url)
        : null;
      if (route.canonicalUrl && !canonicalUrl) continue;
      return { provider, canonicalHost, route, captures, canonicalUrl };
    }
  }
  return { provider, canonicalHost, route: null, captures: {}, canonicalUrl: null };
}
