import { toUnicode } from 'punycode/';

import { getBareHost } from './getBareHost';
import { parseHttpUrl } from './parseHttpUrl';

/** Returns the Unicode host name of `url` without `www.`, or `url` itself when it is malformed. */
export function getDisplayHost(url: string): string {
  const parsedUrl = parseHttpUrl(url);
  if (!parsedUrl) return url;

  const host = getBareHost(parsedUrl);
  try {
    return toUnicode(host) || host;
  } catch {
    // Expo's URL accepts an `xn--` label that is not valid Punycode.
    return host;
  }
}
