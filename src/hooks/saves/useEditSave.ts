import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import { editSave, type SaveEdit } from '@/services/saves/editSave';

export function useEditSave(): VaultMutation<SaveEdit> {
  return useVaultMutation(editSave, { isExclusive: true });
}
