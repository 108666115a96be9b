/** Returns the non-empty path segments of `url`, still percent-encoded. */
export function splitPath(url: URL): string[] {
  return url.pathname.split('/').filter(Boolean);
}
