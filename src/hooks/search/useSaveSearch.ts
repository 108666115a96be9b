import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { VAULT_QUERY_KEY } from '@/hooks/data/useVaultQuery';
import { type SearchPage, searchSaves } from '@/services/search/searchSaves';
import type { SaveFilter } from '@/types/saveFilter';

function mergePages({ pages }: InfiniteData<SearchPage>): SearchPage {
  return pages.reduce((merged, page) => ({
    ...page,
    results: merged.results.concat(page.results),
  }));
}

/**
 * `data.results` holds every page loaded so far. The previous query's data stays until the new
 * query has loaded, and a blank `query` runs no search.
 */
export function useSaveSearch(
  query: string,
  filter: SaveFilter
): UseInfiniteQueryResult<SearchPage> {
  const services = useServices();
  const trimmedQuery = query.trim();

  return useInfiniteQuery({
    queryKey: [VAULT_QUERY_KEY, 'search', trimmedQuery, filter],
    queryFn: ({ pageParam }) => searchSaves(services, trimmedQuery, filter, pageParam),
    enabled: trimmedQuery !== '',
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}
