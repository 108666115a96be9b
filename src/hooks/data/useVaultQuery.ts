import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { Services } from '@/services/Services';

/** The first element of every database query's key. Each write invalidates it. */
export const VAULT_QUERY_KEY = 'vault';

interface VaultQueryOptions {
  isEnabled?: boolean;
  /** Keeps the previous key's result on screen until the new key's has loaded. */
  keepsPreviousData?: boolean;
}

/** Reads from the vault, and reads again after every write. `key` must hold all of `read`'s inputs. */
export function useVaultQuery<Data>(
  key: readonly unknown[],
  read: (services: Services) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: VaultQueryOptions = {}
): UseQueryResult<Data> {
  const services = useServices();

  return useQuery({
    queryKey: [VAULT_QUERY_KEY, ...key],
    queryFn: () => read(services),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
