import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

import { MAX_PREVIEW_BYTES } from '@/constants/limits';

const REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
  'User-Agent': 'Mozilla/5.0 (compatible; Knackmark/1.0; link preview)',
};

/** Matches `text/html; charset=utf-8` and `application/xhtml+xml`. */
const HTML_CONTENT_TYPE_PATTERN = /^(?:text\/html|application\/xhtml\+xml)\b/i;

/** Matches `charset="windows-1251"`, and captures the label. */
const CHARSET_PATTERN = /charset=["']?([\w.:-]+)/i;

/** What the `fetch` of `expo/fetch` and the standard one have in common. */
export type FetchFunction = (
  url: string,
  init: { credentials: 'omit'; headers: Record<string, string>; signal: AbortSignal }
) => Promise<Pick<Response, 'ok' | 'status' | 'url' | 'headers' | 'body'>>;

export interface DownloadedPage {
  status: number;
  /** The URL after redirects. */
  url: string;
  /** The first MAX_PREVIEW_BYTES of the body; null unless the response is successful and HTML. */
  html: string | null;
}

async function readLeadingBytes(body: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = body.getReader();
  const bytes = new Uint8Array(MAX_PREVIEW_BYTES);
  let byteCount = 0;
  while (byteCount < MAX_PREVIEW_BYTES) {
    const { done, value } = await reader.read();
    if (done) break;

    const chunk = value.subarray(0, MAX_PREVIEW_BYTES - byteCount);
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  }
  return bytes.subarray(0, byteCount);
}

/** Sends one GET request without cookies. The caller aborts `signal` to discard the unread body. */
export async function downloadPage(
  fetch: FetchFunction,
  url: string,
  signal: AbortSignal
): Promise<DownloadedPage> {
  const response = await fetch(url, { credentials: 'omit', headers: REQUEST_HEADERS, signal });
  const page = { status: response.status, url: response.url || url };
  const contentType = response.headers.get('content-type') ?? '';
  if (!response.ok || !HTML_CONTENT_TYPE_PATTERN.test(contentType) || !response.body) {
    return { ...page, html: null };
  }

  const bytes = await readLeadingBytes(response.body);
  const encoding = sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: CHARSET_PATTERN.exec(contentType)?.[1],
    defaultEncoding: 'UTF-8',
  });
  return { ...page, html: legacyHookDecode(bytes, encoding) };
}
