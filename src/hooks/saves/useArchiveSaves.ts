import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/app/useSnackbar';

import { useUpdateSaveFlags } from './useUpdateSaveFlags';

type SetArchived = (saveIds: readonly string[], archived: boolean, onDone?: () => void) => void;

/** Returns a function that archives or restores saves, then offers Undo. */
export function useArchiveSaves(): SetArchived {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate: updateFlags } = useUpdateSaveFlags();

  return (saveIds, archived, onDone) => {
    const undoChange = (): void => updateFlags({ saveIds, flags: { archived: !archived } });
    const handleSuccess = (): void => {
      onDone?.();
      showSnackbar({
        text: t(archived ? 'saves.archivedNotice' : 'saves.restoredNotice', {
          count: saveIds.length,
        }),
        icon: 'archive-outline',
        action: { label: t('common.undo'), onPress: undoChange },
      });
    };
    updateFlags({ saveIds, flags: { archived } }, { onSuccess: handleSuccess });
  };
}
