import { type SaveFlags, updateSaveFlags } from '@/database/saveRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';

interface SaveFlagsUpdate {
  saveIds: readonly string[];
  flags: Omit<SaveFlags, 'viewStatus'>;
}

export function useUpdateSaveFlags(): VaultMutation<SaveFlagsUpdate> {
  return useVaultMutation(({ database, clock }, { saveIds, flags }) =>
    updateSaveFlags(database, saveIds, flags, clock.getTime())
  );
}
