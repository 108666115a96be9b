import { findSaveAggregate, writeSaveAggregates } from '@/database/saveAggregateRepository';
import type { Services } from '@/services/Services';
import type { SaveAggregate } from '@/types/save';

export interface SaveEdit {
  saveId: string;
  changes: Partial<SaveAggregate>;
}

/** Applies `changes` to the stored save, so that a preview that arrived meanwhile is kept. */
export function editSave(
  { database, clock }: Services,
  { saveId, changes }: SaveEdit
): Promise<void> {
  return database.runInTransaction(async transaction => {
    const save = await findSaveAggregate(transaction, saveId);
    if (!save) throw new Error(`No save exists with saveId ${saveId}`);
    await writeSaveAggregates(transaction, [{ ...save, ...changes, updatedAt: clock.getTime() }]);
  });
}
