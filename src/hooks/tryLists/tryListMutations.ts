import {
  createTryList,
  deleteTryList,
  type TryListChanges,
  updateTryList,
} from '@/database/tryListRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import type { TryList } from '@/types/tryList';

export function useCreateTryList(): VaultMutation<string, TryList> {
  return useVaultMutation(
    ({ database, generateId, clock }, name) =>
      createTryList(database, { id: generateId(), name, createdAt: clock.getTime() }),
    { isExclusive: true }
  );
}

export function useUpdateTryList(tryListId: string): VaultMutation<TryListChanges> {
  return useVaultMutation(({ database }, changes) => updateTryList(database, tryListId, changes));
}

export function useDeleteTryList(): VaultMutation<string> {
  return useVaultMutation(
    ({ database }, tryListId) =>
      database.runInTransaction(transaction => deleteTryList(transaction, tryListId)),
    { isAllowedWhenLocked: true }
  );
}
