import { parseHttpUrl } from './parseHttpUrl';

/** Returns whether `parseLink` accepts `text`. */
export function isHttpUrl(text: string): boolean {
  return parseHttpUrl(text) !== null;
}
