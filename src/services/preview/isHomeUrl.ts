/** Matches `/`, `/en-gb/`, `/home` and `/de/index.html`. */
const HOME_PATH_PATTERN =
  /^(?:\/[a-z]{2}(?:[-_][a-z]{2})?)?(?:\/(?:home|index|default)(?:\.\w+)?)?\/?$/i;

export function isHomeUrl(url: URL): boolean {
  return HOME_PATH_PATTERN.test(url.pathname);
}
