import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { VAULT_PAGE_SIZE } from '@/constants/limits';
import { useServices } from '@/context/ServicesContext';
import { listSavePage, type PageCursor } from '@/database/saveSummaryRepository';
import { VAULT_QUERY_KEY } from '@/hooks/data/useVaultQuery';
import type { SaveSummary } from '@/types/save';
import type { SaveFilter, SortOrder } from '@/types/saveFilter';

function getNextCursor(page: SaveSummary[]): PageCursor | null {
  const lastSave = page[VAULT_PAGE_SIZE - 1];
  return lastSave ? { createdAt: lastSave.createdAt, id: lastSave.id } : null;
}

function flattenPages(data: InfiniteData<SaveSummary[]>): SaveSummary[] {
  return data.pages.flat();
}

/** The data is the saves of every page loaded so far. An unchanged save keeps its identity. */
export function useSavePages(
  filter: SaveFilter,
  sortOrder: SortOrder
): UseInfiniteQueryResult<SaveSummary[]> {
  const { database } = useServices();

  return useInfiniteQuery({
    queryKey: [VAULT_QUERY_KEY, 'savePages', filter, sortOrder],
    queryFn: ({ pageParam }: { pageParam: PageCursor | null }) =>
      listSavePage(database, filter, sortOrder, pageParam),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
