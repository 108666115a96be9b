import { findUrlSpans } from './findUrlSpans';

/**
 * Returns the http(s) links of `text` in order. A link without a scheme gets `https://`, and a
 * `spotify:` URI becomes its web URL. The result can hold links that `isHttpUrl` rejects.
 */
export function extractUrls(text: string): string[] {
  return findUrlSpans(text).map(span => span.url);
}
