import { writeSaveAggregates } from '@/database/saveAggregateRepository';
import { findDuplicateSave } from '@/database/saveRepository';
import type { Services } from '@/services/Services';
import type { SaveAggregate } from '@/types/save';

export interface CaptureRequest {
  save: SaveAggregate;
  isDuplicateAllowed: boolean;
}

/** Stores `save`, unless it duplicates a save and the user has not chosen to keep both. */
export function captureSave(
  { database }: Services,
  { save, isDuplicateAllowed }: CaptureRequest
): Promise<'saved' | 'duplicate'> {
  return database.runInTransaction(async transaction => {
    if (!isDuplicateAllowed && (await findDuplicateSave(transaction, save))) return 'duplicate';

    await writeSaveAggregates(transaction, [save]);
    return 'saved';
  });
}

/** Stores all of `saves` or none. The user has already reviewed their duplicates. */
export function captureSaves(
  { database }: Services,
  saves: readonly SaveAggregate[]
): Promise<void> {
  return database.runInTransaction(transaction => writeSaveAggregates(transaction, saves));
}
