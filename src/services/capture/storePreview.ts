import { findSaveAggregate, writeSaveAggregates } from '@/database/saveAggregateRepository';
import type { Services } from '@/services/Services';
import type { PreviewResponse } from '@/types/preview';
import { applyPreview } from '@/utils/saves/applyPreview';

/** Adds `response` to a stored save. Does nothing when the save was deleted during the request. */
export async function storePreview(
  { database }: Services,
  saveId: string,
  response: PreviewResponse
): Promise<void> {
  if (response.preview === null && response.resolvedUrl === null) return;

  await database.runInTransaction(async transaction => {
    const save = await findSaveAggregate(transaction, saveId);
    if (save) await writeSaveAggregates(transaction, [applyPreview(save, response)]);
  });
}
