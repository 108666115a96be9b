import { useTranslation } from 'react-i18next';

import { deleteOpenEvents } from '@/database/openEventRepository';
import { useConfirmation } from '@/hooks/app/useConfirmation';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useVaultMutation } from '@/hooks/data/useVaultMutation';

/** Returns a function that deletes every open event once the user confirms. */
export function useConfirmClearHistory(): () => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const { mutate: clearHistory } = useVaultMutation<void>(
    ({ database }) => deleteOpenEvents(database),
    { isAllowedWhenLocked: true }
  );

  const handleCleared = (): void => showSnackbar({ text: t('history.clearedNotice') });

  return () =>
    requestConfirmation({
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clearConfirm'),
      onConfirm: () => clearHistory(undefined, { onSuccess: handleCleared }),
    });
}
