import { MAX_URL_LENGTH } from '@/constants/limits';
import type { ContentType, SourceKind } from '@/types/save';
import { parseTimestamp } from '@/utils/time/parseTimestamp';

import { buildNormalizedUrl } from './buildNormalizedUrl';
import { parseTargetUrl } from './parseTargetUrl';
import { matchProvider, type ProviderMatch } from './providers/matchProvider';

/** Matches the fraction of `95.5` and the range end of `95,120`. */
const TIME_SUFFIX_PATTERN = /[.,].*/;

export interface ParsedLink {
  /** The link as given. */
  url: string;
  /** The duplicate key. */
  normalizedUrl: string;
  sourceKind: SourceKind;
  contentType: ContentType;
  /** The playback time in the link; null when it has none, or when it is zero. */
  startSeconds: number | null;
}

function getStartSeconds(url: URL, { provider, captures }: ProviderMatch): number | null {
  const fragmentParameters = new URLSearchParams(url.hash.slice(1));
  const times = (provider.timeParameters ?? [])
    .flatMap(name => [url.searchParams.get(name), fragmentParameters.get(name), captures[name]])
    .map(text => (text ? parseTimestamp(text.replace(TIME_SUFFIX_PATTERN, '')) : null));
  return times.find(seconds => seconds !== null && seconds > 0) ?? null;
}

/** Classifies `url` and derives its duplicate key. Throws unless `isHttpUrl(url)`. */
export function parseLink(url: string): ParsedLink {
  const parsedUrl = parseTargetUrl(url);
  if (!parsedUrl) {
    throw new TypeError(`url must be an http(s) URL within MAX_URL_LENGTH (${MAX_URL_LENGTH})`);
  }

  const match = matchProvider(parsedUrl);
  return {
    url,
    normalizedUrl: buildNormalizedUrl(parsedUrl, match),
    sourceKind: match?.provider.sourceKind ?? 'web',
    contentType: match?.route?.contentType ?? 'web',
    startSeconds: match && getStartSeconds(parsedUrl, match),
  };
}
