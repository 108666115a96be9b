import { findSaveAggregate, writeSaveAggregates } from '@/database/saveAggregateRepository';
import type { Services } from '@/services/Services';
import type { PreviewResponse } from '@/types/preview';
import { parseLink } from '@/utils/links/parseLink';
import { addLinkMoment } from '@/utils/saves/addLinkMoment';
import { applyPreview } from '@/utils/saves/applyPreview';
import { getSharedSeconds } from '@/utils/saves/getSharedSeconds';

/**
 * Adds `response` to a stored save. When a short link first resolves to a URL with a time, that time
 * becomes a moment with `momentLabel`. Does nothing when the save was deleted during the request.
 */
export async function storePreview(
  { database, generateId }: Services,
  saveId: string,
  response: PreviewResponse,
  momentLabel: string
): Promise<void> {
  if (response.preview === null && response.resolvedUrl === null) return;

  await database.runInTransaction(async transaction => {
    const storedSave = await findSaveAggregate(transaction, saveId);
    if (!storedSave) return;

    const link = parseLink(storedSave.url);
    // A time that was known earlier has had its moment, which the user may have removed.
    const isTimeKnown = link.startSeconds !== null || storedSave.resolvedNormalizedUrl !== null;
    const seconds = isTimeKnown ? null : getSharedSeconds(link, response);
    const save = addLinkMoment(storedSave, { seconds, label: momentLabel }, generateId);
    await writeSaveAggregates(transaction, [applyPreview(save, response)]);
  });
}
