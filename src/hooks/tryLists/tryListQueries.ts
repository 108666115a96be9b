import type { UseQueryResult } from '@tanstack/react-query';

import { listTryEntries, listTryListMemberships } from '@/database/tryEntryRepository';
import { findTryListSummary, listTryListSummaries } from '@/database/tryListRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { TryListContent, TryListMembership, TryListSummary } from '@/types/tryList';

export function useTryListSummaries(): UseQueryResult<TryListSummary[]> {
  return useVaultQuery(['tryListSummaries'], ({ database }) => listTryListSummaries(database));
}

/** The data is null when the list has been deleted. */
export function useTryListContent(tryListId: string): UseQueryResult<TryListContent | null> {
  return useVaultQuery(['tryListContent', tryListId], async ({ database }) => {
    const tryList = await findTryListSummary(database, tryListId);
    return tryList && { tryList, entries: await listTryEntries(database, tryListId) };
  });
}

export function useTryListMemberships(saveId: string): UseQueryResult<TryListMembership[]> {
  return useVaultQuery(['tryListMemberships', saveId], ({ database }) =>
    listTryListMemberships(database, saveId)
  );
}
