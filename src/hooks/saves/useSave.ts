import type { UseQueryResult } from '@tanstack/react-query';

import { findSaveAggregate } from '@/database/saveAggregateRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { SaveAggregate } from '@/types/save';

/** The data is null when the save has been deleted. */
export function useSave(saveId: string): UseQueryResult<SaveAggregate | null> {
  return useVaultQuery(['save', saveId], ({ database }) =>
    database.runInTransaction(transaction => findSaveAggregate(transaction, saveId))
  );
}
