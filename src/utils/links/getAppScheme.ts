import { parseHttpUrl } from './parseHttpUrl';
import { matchProvider } from './providers/matchProvider';

/** Returns the scheme, without `://`, with which to probe for the app of the provider of `url`. */
export function getAppScheme(url: string): string | null {
  const parsedUrl = parseHttpUrl(url);
  return (parsedUrl && matchProvider(parsedUrl)?.provider.appScheme) ?? null;
}
