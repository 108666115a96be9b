import {
  addSavesToTryList,
  setTryEntryOutcome,
  setTryEntryResultNote,
} from '@/database/tryEntryRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import type { Outcome } from '@/types/tryList';

/** The input is the id of the Try List, and the result is the number of saves added. */
export function useAddSavesToTryList(saveIds: readonly string[]): VaultMutation<string, number> {
  return useVaultMutation(({ database, generateId }, tryListId) =>
    database.runInTransaction(transaction =>
      addSavesToTryList(transaction, tryListId, saveIds, generateId)
    )
  );
}

export function useSetEntryOutcome(entryId: string): VaultMutation<Outcome> {
  return useVaultMutation(({ database }, outcome) =>
    database.runInTransaction(transaction => setTryEntryOutcome(transaction, entryId, outcome))
  );
}

export function useSetEntryResultNote(entryId: string): VaultMutation<string> {
  return useVaultMutation(({ database }, resultNote) =>
    database.runInTransaction(transaction =>
      setTryEntryResultNote(transaction, entryId, resultNote)
    )
  );
}
