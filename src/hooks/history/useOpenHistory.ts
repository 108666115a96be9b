import type { UseQueryResult } from '@tanstack/react-query';

import { listHistoryEntries } from '@/database/openEventRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { HistoryEntry } from '@/types/history';

export function useOpenHistory(): UseQueryResult<HistoryEntry[]> {
  return useVaultQuery(['history'], ({ database }) =>
    database.runInTransaction(listHistoryEntries)
  );
}
