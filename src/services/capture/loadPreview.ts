import { PREVIEW_TIMEOUT_MS } from '@/constants/limits';
import type { Services } from '@/services/Services';
import type { PreviewResponse } from '@/types/preview';

export interface PreviewResult extends PreviewResponse {
  /** True when no request was made because the device has no connection. */
  isOffline: boolean;
}

const NO_PREVIEW: PreviewResult = { preview: null, resolvedUrl: null, isOffline: false };

/** Settles within PREVIEW_TIMEOUT_MS and never rejects: a link is kept without its preview. */
export async function loadPreview(
  { network, previewFetcher }: Pick<Services, 'network' | 'previewFetcher'>,
  url: string,
  signal?: AbortSignal
): Promise<PreviewResult> {
  if (signal?.aborted) return NO_PREVIEW;

  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await network.isOnline())) return { ...NO_PREVIEW, isOffline: true };

    const timeout = new Promise<PreviewResponse>(resolve => {
      timer = setTimeout(() => resolve(NO_PREVIEW), PREVIEW_TIMEOUT_MS);
    });
    const response = await Promise.race([previewFetcher.fetchPreview(url, signal), timeout]);
    return { ...response, isOffline: false };
  } catch {
    return NO_PREVIEW;
  } finally {
    clearTimeout(timer);
  }
}
