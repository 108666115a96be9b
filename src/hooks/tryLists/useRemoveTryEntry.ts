import { useTranslation } from 'react-i18next';

import { removeTryEntry, restoreTryEntry } from '@/database/tryEntryRepository';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useVaultMutation } from '@/hooks/data/useVaultMutation';
import type { TryEntry } from '@/types/tryList';

/** Returns a function that removes an entry from its list, then offers Undo. */
export function useRemoveTryEntry(): (entryId: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const removeEntry = useVaultMutation(
    ({ database }, entryId: string) =>
      database.runInTransaction(transaction => removeTryEntry(transaction, entryId)),
    { isAllowedWhenLocked: true }
  );
  // Undo is allowed whenever the removal is: a paywall in between would lose the entry's result.
  const restoreEntry = useVaultMutation(
    ({ database }, entry: TryEntry) =>
      database.runInTransaction(transaction => restoreTryEntry(transaction, entry)),
    { isAllowedWhenLocked: true }
  );

  const offerUndo = (entry: TryEntry): void =>
    showSnackbar({
      text: t('tryLists.removedNotice'),
      icon: 'remove-circle-outline',
      action: { label: t('common.undo'), onPress: () => restoreEntry.mutate(entry) },
    });

  return entryId => removeEntry.mutate(entryId, { onSuccess: offerUndo });
}
