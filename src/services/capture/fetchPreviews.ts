import pLimit from 'p-limit';

import { MAX_CONCURRENT_PREVIEWS } from '@/constants/limits';
import type { Services } from '@/services/Services';
import type { SaveReference } from '@/types/save';
import type { ReportProgress } from '@/types/task';

import { loadPreview } from './loadPreview';
import { storePreview } from './storePreview';

export interface PreviewBatchSummary {
  foundCount: number;
  /** True when the connection was missing for at least one request. */
  wasOffline: boolean;
}

/** Stores each preview as it arrives, so a cancellation keeps those found so far. */
export async function fetchPreviews(
  services: Services,
  saves: readonly SaveReference[],
  momentLabel: string,
  reportProgress: ReportProgress
): Promise<PreviewBatchSummary> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PREVIEWS);
  const abortController = new AbortController();
  const summary = { foundCount: 0, wasOffline: false };
  let completedCount = 0;

  const reportCount = (): Promise<void> =>
    reportProgress({ stage: 'previews', completedCount, totalCount: saves.length });

  async function fetchPreview(save: SaveReference): Promise<void> {
    const result = await loadPreview(services, save.url, abortController.signal);
    await storePreview(services, save.id, result, momentLabel);
    if (result.preview) summary.foundCount += 1;
    if (result.isOffline) summary.wasOffline = true;
    completedCount += 1;
    await reportCount();
  }

  try {
    await reportCount();
    await limitConcurrency.map(saves, fetchPreview);
    return summary;
  } finally {
    limitConcurrency.clearQueue();
    abortController.abort();
  }
}
