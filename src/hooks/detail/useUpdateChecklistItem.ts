import { type ChecklistItemUpdate, updateChecklistItem } from '@/database/checklistItemRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';

export function useUpdateChecklistItem(): VaultMutation<ChecklistItemUpdate> {
  return useVaultMutation(({ database, clock }, update) =>
    database.runInTransaction(transaction =>
      updateChecklistItem(transaction, update, clock.getTime())
    )
  );
}
