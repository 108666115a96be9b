/**
 * Returns `url` with https in place of http, which release builds block. A URL with an explicit
 * port is unchanged, because that port does not serve TLS.
 */
export function upgradeToHttps(url: URL): string {
  return url.protocol === 'http:' && url.port === ''
    ? url.href.replace('http:', 'https:')
    : url.href;
}
