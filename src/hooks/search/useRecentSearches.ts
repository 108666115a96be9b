import type { UseQueryResult } from '@tanstack/react-query';

import {
  clearRecentSearches,
  deleteRecentSearch,
  listRecentSearches,
  recordRecentSearch,
} from '@/database/recentSearchRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { RecentSearch } from '@/types/activity';

/** Search stays available after the trial, and so does its history. */
const WRITE_OPTIONS = { isAllowedWhenLocked: true };

export function useRecentSearches(): UseQueryResult<RecentSearch[]> {
  return useVaultQuery(['recentSearches'], ({ database }) => listRecentSearches(database));
}

/** The input is a query that is not blank. */
export function useRecordSearch(): VaultMutation<string> {
  return useVaultMutation(
    ({ database, clock }, query) =>
      database.runInTransaction(transaction =>
        recordRecentSearch(transaction, { text: query.trim(), usedAt: clock.getTime() })
      ),
    WRITE_OPTIONS
  );
}

export function useDeleteRecentSearch(): VaultMutation<string> {
  return useVaultMutation(
    ({ database }, text) => deleteRecentSearch(database, text),
    WRITE_OPTIONS
  );
}

export function useClearRecentSearches(): VaultMutation<void> {
  return useVaultMutation(({ database }) => clearRecentSearches(database), WRITE_OPTIONS);
}
