import type { UseQueryResult } from '@tanstack/react-query';

import { countSaves } from '@/database/saveSummaryRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { SaveFilter } from '@/types/saveFilter';

export function useSaveCount(filter: SaveFilter): UseQueryResult<number> {
  return useVaultQuery(['saveCount', filter], ({ database }) => countSaves(database, filter), {
    keepsPreviousData: true,
  });
}
