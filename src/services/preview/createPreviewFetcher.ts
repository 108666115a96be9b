import axios from 'axios';

import { PREVIEW_TIMEOUT_MS } from '@/constants/limits';
import type { PreviewFetcher } from '@/types/preview';
import { parseHttpUrl } from '@/utils/links/parseHttpUrl';

import { buildPreviewResponse } from './request/buildPreviewResponse';
import { createPageAdapter } from './request/createPageAdapter';
import type { DownloadedPage, FetchFunction } from './request/downloadPage';
import { upgradeToHttps } from './upgradeToHttps';

/** `timeoutMs` is the deadline of a whole request, including redirects and the body. */
export function createPreviewFetcher(
  fetch: FetchFunction,
  timeoutMs: number = PREVIEW_TIMEOUT_MS
): PreviewFetcher {
  const client = axios.create({ adapter: createPageAdapter(fetch), timeout: timeoutMs });

  return {
    async fetchPreview(url, signal) {
      const parsedUrl = parseHttpUrl(url);
      // `expo/fetch` would also read a `file:` URL.
      if (!parsedUrl) throw new TypeError('url must be an http(s) URL');

      // A response URL has no fragment, so a request URL with one would look redirected.
      parsedUrl.hash = '';
      const requestUrl = upgradeToHttps(parsedUrl);
      const response = await client.get<DownloadedPage>(requestUrl, { signal });
      return buildPreviewResponse(requestUrl, response.data);
    },
  };
}
