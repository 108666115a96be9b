import type { UseQueryResult } from '@tanstack/react-query';

import { findDuplicateSave } from '@/database/saveRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { SaveSummary } from '@/types/save';
import { type DuplicateKeyFields, getDuplicateKeys } from '@/utils/saves/getDuplicateKeys';

/** The data is the oldest other save of the same link, or null. */
export function useDuplicateSave(
  link: DuplicateKeyFields | null,
  excludedSaveId: string | null = null
): UseQueryResult<SaveSummary | null> {
  return useVaultQuery(
    ['duplicateSave', link && getDuplicateKeys(link), excludedSaveId],
    async ({ database }) => link && findDuplicateSave(database, link, excludedSaveId)
  );
}
