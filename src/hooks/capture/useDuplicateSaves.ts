import type { UseQueryResult } from '@tanstack/react-query';

import { findDuplicateSaves } from '@/database/saveRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { SaveSummary } from '@/types/save';

/** The data maps each of `duplicateKeys` that is in the vault to its save. */
export function useDuplicateSaves(
  duplicateKeys: string[]
): UseQueryResult<Map<string, SaveSummary>> {
  return useVaultQuery(
    ['duplicateSaves', duplicateKeys],
    ({ database }) => findDuplicateSaves(database, duplicateKeys),
    { keepsPreviousData: true }
  );
}
