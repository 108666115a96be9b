import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/** Returns a function that asks whether to discard unsaved entries. */
export function useConfirmDiscard(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return onDiscard =>
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      onConfirm: onDiscard,
    });
}
