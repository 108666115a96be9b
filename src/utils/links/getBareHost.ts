import { toASCII } from 'punycode/';

/** Matches the `www.` and the final dot of `www.example.com.`. */
const HOST_AFFIX_PATTERN = /^www\.(?=.+\.)|\.$/g;

/** Returns the ASCII host name of `url` without `www.`. Expo's URL leaves IDN hosts in Unicode. */
export function getBareHost(url: URL): string {
  return toASCII(url.hostname.normalize('NFKC')).replace(HOST_AFFIX_PATTERN, '');
}
