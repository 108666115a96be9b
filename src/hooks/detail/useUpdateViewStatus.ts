import { updateSaveFlags } from '@/database/saveRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import type { ViewStatus } from '@/types/save';

/** Stays available after the trial, because opening a source also changes the status. */
export function useUpdateViewStatus(saveId: string): VaultMutation<ViewStatus> {
  return useVaultMutation(
    ({ database, clock }, viewStatus) =>
      updateSaveFlags(database, [saveId], { viewStatus }, clock.getTime()),
    { isAllowedWhenLocked: true }
  );
}
