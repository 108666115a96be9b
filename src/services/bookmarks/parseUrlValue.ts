import { MAX_URL_LENGTH } from '@/constants/limits';
import { findUrlSpans } from '@/utils/links/findUrlSpans';
import { isHttpUrl } from '@/utils/links/isHttpUrl';

/** Matches where a second line or link starts, as in `https://a.example https://b.example`. */
const SECOND_VALUE_PATTERN = /\n|\shttps?:\/\//;
/** Matches `<https://example.com>` and `"https://example.com"`, and captures the link. */
const ENCLOSED_LINK_PATTERN = /^[<"](https?:\/\/[^\s"<>]+)[>"]$/;

/** Returns the http(s) link that is the whole of `text`, with a missing scheme added, or null. */
export function parseUrlValue(text: string): string | null {
  const value = text.replace(ENCLOSED_LINK_PATTERN, '$1');
  if (value.length > MAX_URL_LENGTH || SECOND_VALUE_PATTERN.test(value)) return null;
  if (isHttpUrl(value)) return value;

  const [span] = findUrlSpans(value);
  return span?.start === 0 && span.end === value.length && isHttpUrl(span.url) ? span.url : null;
}
