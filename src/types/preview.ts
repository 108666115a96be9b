import type { ContentType } from './save';

/** What a page declares about itself. */
export interface Preview {
  title: string | null;
  creator: string | null;
  imageUrl: string | null;
  /** Derived from `og:type`; null when the page declares no known type. */
  contentType: ContentType | null;
}

export interface PreviewResponse {
  /** Null for a non-HTML response and for a consent, login, bot-challenge or error page. */
  preview: Preview | null;
  /** The URL after redirects; null without a redirect, or when it is a login or consent page. */
  resolvedUrl: string | null;
}

export interface PreviewFetcher {
  /** Makes one GET request for `url`. Rejects on a network failure, a timeout or an abort. */
  fetchPreview(url: string, signal?: AbortSignal): Promise<PreviewResponse>;
}
