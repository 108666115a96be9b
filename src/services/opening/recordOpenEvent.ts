import { insertOpenEvent } from '@/database/openEventRepository';
import { updateSaveFlags } from '@/database/saveRepository';
import type { Services } from '@/services/Services';

import type { SourceReference } from './getSourceUrl';

/** Adds the opening to History and sets the save to Viewed. */
export function recordOpenEvent(
  { database, clock, generateId }: Services,
  source: SourceReference
): Promise<void> {
  const openedAt = clock.getTime();

  return database.runInTransaction(async transaction => {
    await insertOpenEvent(transaction, { ...source, id: generateId(), openedAt });
    await updateSaveFlags(transaction, [source.saveId], { viewStatus: 'Viewed' }, openedAt);
  });
}
