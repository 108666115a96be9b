import { find } from 'linkifyjs';

/** Matches what linkifyjs would keep in a URL but prose puts around one: `。`, `»`, `…`, `😀`. */
const DELIMITER_PATTERN =
  /[<>"`«»“”„…\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc、。「」『』【】《》！（），：；？\u2600-\u27bf]|[\ud83c-\ud83e][\udc00-\udfff]|\*\*|[,;|](?=https?:\/\/)/g;

/** Matches `spotify:episode:4rOoJ6Egrf8K2IrywzwOMk`, except as a part of another URL. */
const SPOTIFY_URI_PATTERN =
  /(?<![\w/=#?&])spotify:(episode|show|track|album|artist|playlist):([\da-zA-Z]+)/g;

/** Matches the `HTTPS://` of `HTTPS://example.com`. */
const HTTP_SCHEME_PATTERN = /^https?:\/\//i;

/** Matches `main.py` and `README.md`: file names whose extension is also a top-level domain. */
const FILE_NAME_PATTERN = /^[\w-]+\.(?:md|py|rs|sh|so|cc|pl|ps|zip|mov|java)$/i;

/** Matches `ASP.NET` and `Amazon.com`; rejects `example.com` and `Example.com/bread`. */
const PRODUCT_NAME_PATTERN = /^(?![Ww]{3}\.)[A-Z][\w.-]+$/;

/** A URL, and the range of the text from which it was derived. */
export interface UrlSpan {
  url: string;
  start: number;
  end: number;
}

function findWebSpans(text: string): UrlSpan[] {
  // The replacement preserves the length, so that the offsets also apply to `text`.
  const delimitedText = text.replace(DELIMITER_PATTERN, delimiter => ' '.repeat(delimiter.length));
  return find(delimitedText, 'url', { defaultProtocol: 'https' })
    .filter(({ href, value }) => HTTP_SCHEME_PATTERN.test(href) && !FILE_NAME_PATTERN.test(value))
    .map(({ href, start, end }) => ({
      url: href.replace(HTTP_SCHEME_PATTERN, scheme => scheme.toLowerCase()),
      start,
      end,
    }));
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

  // Beside another link, a capitalised domain is part of the title: "Intro to Socket.IO https://…".
  const explicitSpans = spans.filter(
    ({ start, end }) => !PRODUCT_NAME_PATTERN.test(text.slice(start, end))
  );
  return explicitSpans.length > 0 ? explicitSpans : spans;
}
