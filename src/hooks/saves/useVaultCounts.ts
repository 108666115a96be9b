import type { UseQueryResult } from '@tanstack/react-query';

import { getVaultCounts } from '@/database/getVaultCounts';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { VaultCounts } from '@/types/vaultCounts';

export function useVaultCounts(): UseQueryResult<VaultCounts> {
  return useVaultQuery(['vaultCounts'], ({ database }) => getVaultCounts(database));
}
