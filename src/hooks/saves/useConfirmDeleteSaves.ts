import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { type DeletionImpact, getDeletionImpact } from '@/database/getDeletionImpact';
import { useConfirmation } from '@/hooks/app/useConfirmation';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useVaultMutation } from '@/hooks/data/useVaultMutation';
import { useVaultRead } from '@/hooks/data/useVaultRead';
import { deleteSaves } from '@/services/saves/deleteSaves';

function buildMessage(t: TFunction, { attachmentCount, tryListNames }: DeletionImpact): string {
  const names = tryListNames.map(name => t('formats.quoted', { text: name })).join(', ');
  const sentences = [
    t('saves.deleteMessage'),
    attachmentCount > 0 && t('saves.deleteAttachments', { count: attachmentCount }),
    tryListNames.length > 0 && t('saves.deleteTryEntries', { count: tryListNames.length, names }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns a function that names what will be lost, and deletes the saves once confirmed. */
export function useConfirmDeleteSaves(): (
  saveIds: readonly string[],
  onDeleted: () => void
) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const readVault = useVaultRead();
  const deletion = useVaultMutation(deleteSaves, { isAllowedWhenLocked: true });

  return (saveIds, onDeleted) => {
    const count = saveIds.length;
    const handleDeleted = (): void => {
      onDeleted();
      showSnackbar({ text: t('saves.deletedNotice', { count }), icon: 'trash-outline' });
    };

    readVault(
      ({ database }) => getDeletionImpact(database, saveIds),
      impact =>
        requestConfirmation({
          title: count === 1 ? t('saves.deleteOneTitle') : t('saves.deleteTitle', { count }),
          message: buildMessage(t, impact),
          confirmLabel: t('common.delete'),
          onConfirm: () => deletion.mutate(saveIds, { onSuccess: handleDeleted }),
        })
    );
  };
}
