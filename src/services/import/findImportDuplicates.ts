import {
  type DuplicateCandidate,
  listDuplicateCandidates,
} from '@/database/listDuplicateCandidates';
import type { Save } from '@/types/save';
import type { SqlExecutor } from '@/types/sql';
import type { ImportedSave } from '@/types/transfer';
import { groupByKey } from '@/utils/collections/groupByKey';
import { getDuplicateKeys } from '@/utils/saves/getDuplicateKeys';

export interface ImportDuplicate {
  importedSaveId: string;
  existingSave: DuplicateCandidate;
}

/** An import keeps both fields, so a save and its imported copies have the same key. */
function buildOriginKey(save: Pick<Save, 'createdAt' | 'normalizedUrl'>): string {
  return `${save.createdAt} ${save.normalizedUrl}`;
}

/**
 * Pairs each of `saves` whose link is in the vault with its own earlier copy, else with the oldest
 * save of that link. Separate saves of one link thus stay separate when they are imported again.
 */
export async function findImportDuplicates(
  executor: SqlExecutor,
  saves: readonly ImportedSave[]
): Promise<ImportDuplicate[]> {
  const candidates = await listDuplicateCandidates(executor, saves.flatMap(getDuplicateKeys));
  const unpairedCopies = groupByKey(candidates, buildOriginKey);
  const oldestByKey = new Map<string, DuplicateCandidate>();
  for (const candidate of candidates.toReversed()) {
    for (const key of getDuplicateKeys(candidate)) oldestByKey.set(key, candidate);
  }

  return saves.flatMap(save => {
    const [oldestSave] = getDuplicateKeys(save).flatMap(key => oldestByKey.get(key) ?? []);
    const existingSave = unpairedCopies.get(buildOriginKey(save))?.shift() ?? oldestSave;
    return existingSave ? [{ importedSaveId: save.id, existingSave }] : [];
  });
}
