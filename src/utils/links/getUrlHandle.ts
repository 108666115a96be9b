import { decodeSegment } from './decodeSegment';
import { matchProvider } from './providers/matchProvider';

/** Matches `/@cook` and `/@cook/123`, the profile paths of Mastodon and similar sites. */
const PROFILE_PATH_PATTERN = /^\/@([^/]+)/;

/** Returns the `@handle` or `r/subreddit` that `url` names. */
export function getUrlHandle(url: URL): string | null {
  const captures = matchProvider(url)?.captures;
  if (captures?.subreddit) return decodeSegment(`r/${captures.subreddit}`);

  const handle = captures?.handle ?? PROFILE_PATH_PATTERN.exec(url.pathname)?.[1];
  return handle ? decodeSegment(`@${handle}`) : null;
}
