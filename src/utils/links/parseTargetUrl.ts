import { getBareHost } from './getBareHost';
import { parseHttpUrl } from './parseHttpUrl';

/** The pages through which sites send outbound links, with the parameters that hold the target. */
const TARGET_PARAMETERS_BY_REDIRECTOR = new Map([
  ['google.com/url', ['url', 'q']],
  ['l.facebook.com/l.php', ['u']],
  ['lm.facebook.com/l.php', ['u']],
  ['l.instagram.com/', ['u']],
  ['youtube.com/redirect', ['q']],
]);

/** Like `parseHttpUrl`, but returns the target of a link such as `google.com/url?q=https://…`. */
export function parseTargetUrl(text: string): URL | null {
  const url = parseHttpUrl(text);
  if (!url) return null;

  const names = TARGET_PARAMETERS_BY_REDIRECTOR.get(getBareHost(url) + url.pathname) ?? [];
  return names.map(name => parseHttpUrl(url.searchParams.get(name) ?? '')).find(Boolean) ?? url;
}
