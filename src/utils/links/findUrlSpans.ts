import { find } from 'linkifyjs';

import { maskDelimiters } from './maskDelimiters';

/** Matches the boundary in `https://a.example/1https://b.example`; rejects `?to=https://…`. */
const LINK_BOUNDARY_PATTERN = /(?=https?:\/\/)(?<=[a-z\d]|==)(?<!%\w\w)/i;
/** Matches `spotify:episode:4rOoJ6Egrf8K2IrywzwOMk`, except as a part of another URL. */
const SPOTIFY_URI_PATTERN =
  /(?<![\w/=#?&])spotify:(episode|show|track|album|artist|playlist):([\da-zA-Z]+)/g;

/** Matches the `HTTPS://` of `HTTPS://example.com`. */
const HTTP_SCHEME_PATTERN = /^https?:\/\//i;

/** Matches `main.py` and `README.md`: file names whose extension is also a top-level domain. */
const FILE_NAME_PATTERN = /^[\w-]+\.(?:md|py|rs|sh|so|cc|pl|ps|zip|mov|java)$/i;

/** Matches `ASP.NET` and `user.name`; rejects `www.example.com` and `example.com/bread`. */
const BARE_DOMAIN_PATTERN = /^(?!www\.)[^/:?]+$/i;

/** A URL, and the range of the text from which it was derived. */
interface UrlSpan {
  url: string;
  start: number;
  end: number;
}

function findWebSpans(text: string): UrlSpan[] {
  const spans: UrlSpan[] = [];
  let offset = 0;
  for (const part of maskDelimiters(text).split(LINK_BOUNDARY_PATTERN)) {
    for (const { href, value, start, end } of find(part, 'url', { defaultProtocol: 'https' })) {
      if (!HTTP_SCHEME_PATTERN.test(href) || FILE_NAME_PATTERN.test(value)) continue;

      const url = href.replace(HTTP_SCHEME_PATTERN, scheme => scheme.toLowerCase());
      spans.push({ url, start: offset + start, end: offset + end });
    }
    offset += part.length;
  }
  return spans;
}

function findSpotifySpans(text: string): UrlSpan[] {
  return Array.from(text.matchAll(SPOTIFY_URI_PATTERN), match => {
    const [uri, type, id] = match;
    return {
      url: `https://open.spotify.com/${type}/${id}`,
      start: match.index,
      end: match.index + uri.length,
    };
  });
}

/** Returns the http(s) links of `text` in order, without validating them. */
export function findUrlSpans(text: string): UrlSpan[] {
  const spans = [...findWebSpans(text), ...findSpotifySpans(text)].sort(
    (first, second) => first.start - second.start
  );

  const getText = ({ start, end }: UrlSpan): string => text.slice(start, end);
  const isBareDomain = (span: UrlSpan): boolean => BARE_DOMAIN_PATTERN.test(getText(span));
  if (spans.every(isBareDomain)) return spans;

  // Beside a full link, a bare domain is part of the title ("Intro to socket.io https://…"),
  // unless it is in lower case on a line of its own.
  const lines = new Set(text.split('\n').map(line => line.trim()));
  return spans.filter(span => !isBareDomain(span) || lines.has(getText(span).toLowerCase()));
}
