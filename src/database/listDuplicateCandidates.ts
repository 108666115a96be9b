import type { Save, SaveHeadline } from '@/types/save';
import type { SqlExecutor } from '@/types/sql';
import type { DuplicateKeyFields } from '@/utils/saves/getDuplicateKeys';

import { IN_JSON_ARRAY } from './rows';

export type DuplicateCandidate = SaveHeadline & DuplicateKeyFields & Pick<Save, 'id' | 'createdAt'>;

/** Returns every save that has one of `duplicateKeys`, oldest first. */
export function listDuplicateCandidates(
  executor: SqlExecutor,
  duplicateKeys: readonly string[]
): Promise<DuplicateCandidate[]> {
  const keysJson = JSON.stringify(duplicateKeys);
  return executor.selectAll<DuplicateCandidate>(
    `SELECT id, createdAt, normalizedUrl, resolvedNormalizedUrl, url, sourceKind, contentType,
       originalTitle, personalTitle, creator, imageUrl
     FROM save WHERE normalizedUrl ${IN_JSON_ARRAY} OR resolvedNormalizedUrl ${IN_JSON_ARRAY}
     ORDER BY createdAt, searchRowId`,
    [keysJson, keysJson]
  );
}
