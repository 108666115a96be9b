import type { UseQueryResult } from '@tanstack/react-query';

import { listTryEntries, listTryListMemberships } from '@/database/tryEntryRepository';
import { findTryListSummary, listTryListSummaries } from '@/database/tryListRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { TryEntrySummary, TryListMembership, TryListSummary } from '@/types/tryList';

interface TryListContent {
  /** Null when the list has been deleted. */
  tryList: TryListSummary | null;
  entries: TryEntrySummary[];
}

export function useTryListSummaries(): UseQueryResult<TryListSummary[]> {
  return useVaultQuery(['tryListSummaries'], ({ database }) => listTryListSummaries(database));
}

export function useTryListContent(tryListId: string): UseQueryResult<TryListContent> {
  return useVaultQuery(['tryListContent', tryListId], async ({ database }) => ({
    tryList: await findTryListSummary(database, tryListId),
    entries: await listTryEntries(database, tryListId),
  }));
}

export function useTryListMemberships(saveId: string): UseQueryResult<TryListMembership[]> {
  return useVaultQuery(['tryListMemberships', saveId], ({ database }) =>
    listTryListMemberships(database, saveId)
  );
}
