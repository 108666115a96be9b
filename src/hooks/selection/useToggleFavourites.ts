import { toggleFavourites } from '@/database/saveRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';

/** The result is the saves' new favourite state. */
export function useToggleFavourites(): VaultMutation<readonly string[], boolean> {
  return useVaultMutation(
    ({ database, clock }, saveIds) =>
      database.runInTransaction(transaction =>
        toggleFavourites(transaction, saveIds, clock.getTime())
      ),
    { isExclusive: true }
  );
}
