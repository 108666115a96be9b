import type { PreviewFetcher, PreviewResponse } from '@/types/preview';
import { parseLink } from '@/utils/links/parseLink';

export interface FakePreviewFetcher extends PreviewFetcher {
  requestedUrls: string[];
  /** Answers every form of `url` with `response`. A promise delays the answer. */
  setResponse(url: string, response: PreviewResponse | Promise<PreviewResponse>): void;
}

const TIMEOUT_FETCHER: PreviewFetcher = {
  fetchPreview: url => Promise.reject(new Error(`Request for ${url} timed out`)),
};

/** A URL without a canned response goes to `fallbackFetcher`. */
export function createFakePreviewFetcher(fallbackFetcher = TIMEOUT_FETCHER): FakePreviewFetcher {
  const responsesByKey = new Map<string, PreviewResponse | Promise<PreviewResponse>>();
  const requestedUrls: string[] = [];

  return {
    requestedUrls,
    setResponse(url, response) {
      responsesByKey.set(parseLink(url).normalizedUrl, response);
    },
    async fetchPreview(url, signal) {
      requestedUrls.push(url);
      const response = responsesByKey.get(parseLink(url).normalizedUrl);
      return response ?? fallbackFetcher.fetchPreview(url, signal);
    },
  };
}
