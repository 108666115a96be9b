import { ROW_BATCH_SIZE } from '@/database/rows';
import type { ReportProgress } from '@/types/task';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';

/** Calls `processBatch` on consecutive batches of `items`, and reports each item as one save. */
export async function processSaveBatches<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  processBatch: (batch: Item[]) => Promise<void> | void
): Promise<void> {
  let completedCount = 0;
  for (const batch of splitIntoBatches(items, ROW_BATCH_SIZE)) {
    await reportProgress({ stage: 'saves', completedCount, totalCount: items.length });
    await processBatch(batch);
    completedCount += batch.length;
  }
}
