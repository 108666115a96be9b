import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';
import { useStackNavigation } from './useStackNavigation';

/** Asks before the screen closes with unsaved changes. Call `allowExit` once they are stored. */
export function useDiscardGuard(hasChanges: boolean): { allowExit: () => void } {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (isExitAllowedRef.current) return closeScreen();

    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      onConfirm: closeScreen,
    });
  });

  return {
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
  };
}
