import type { Save } from '@/types/save';

import { filterQuery } from './filterQuery';
import { parseTargetUrl } from './parseTargetUrl';
import { matchProvider } from './providers/matchProvider';

function buildTimedUrl(url: string | null, seconds: number): string | null {
  const parsedUrl = url === null ? null : parseTargetUrl(url);
  const match = parsedUrl && matchProvider(parsedUrl);
  if (!match) return null;

  const { provider, route, canonicalUrl } = match;
  if (!route?.buildTimeQuery) {
    // A Short or an embed ignores `t`, whereas the canonical form of the same item accepts it.
    return canonicalUrl === url ? null : buildTimedUrl(canonicalUrl, seconds);
  }

  const segments = filterQuery(parsedUrl, name => !provider.timeParameters?.includes(name));
  const query = [...segments, route.buildTimeQuery(seconds)].join('&');
  return `${parsedUrl.origin}${parsedUrl.pathname}?${query}`;
}

/** Returns the URL that opens `save` at `seconds`, or null when its provider has no such URL. */
export function buildMomentUrl(
  save: Pick<Save, 'url' | 'resolvedNormalizedUrl'>,
  seconds: number
): string | null {
  return buildTimedUrl(save.url, seconds) ?? buildTimedUrl(save.resolvedNormalizedUrl, seconds);
}
