import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import { deleteSaves } from '@/services/saves/deleteSaves';

export function useDeleteSaves(): VaultMutation<readonly string[]> {
  return useVaultMutation(deleteSaves, { isAllowedWhenLocked: true });
}
