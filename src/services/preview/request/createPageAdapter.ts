import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';

import { downloadPage, type FetchFunction } from './downloadPage';

/**
 * Returns an axios adapter whose response data is a `DownloadedPage`. The built-in adapters cannot
 * limit the body size on a phone, and their `timeout` is an idle interval on iOS, not a deadline.
 */
export function createPageAdapter(fetch: FetchFunction): AxiosAdapter {
  return async config => {
    const { url = '', timeout, signal } = config;
    const controller = new AbortController();
    let rejectRequest: (error: Error) => void;
    const interruption = new Promise<never>((_resolve, reject) => {
      rejectRequest = reject;
    });
    const handleAbort = (): void => rejectRequest(new CanceledError());
    const timer = setTimeout(() => {
      rejectRequest(
        new AxiosError(`Request exceeded timeout (${timeout} ms)`, AxiosError.ETIMEDOUT)
      );
    }, timeout);
    signal?.addEventListener?.('abort', handleAbort);

    try {
      const page = await Promise.race([downloadPage(fetch, url, controller.signal), interruption]);
      return { data: page, status: page.status, statusText: '', headers: {}, config };
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener?.('abort', handleAbort);
      // Only an abort ends the download on iOS; cancelling the body's reader does not.
      controller.abort();
    }
  };
}
