import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useStores } from '@/context/StoresContext';
import { useAppState } from '@/hooks/app/useAppState';
import { useUnlockRequest } from '@/hooks/trial/useUnlockRequest';

import { UnlockOffer } from './UnlockOffer';

/** Mounted for each opening, so that no outcome of an earlier request is shown. */
const OpenPaywallSheet = (): ReactElement => {
  const { t } = useTranslation();
  const { appState, paywall } = useStores();
  const isUnlocked = useAppState(state => state.unlocked);
  const request = useUnlockRequest();

  // Reads the stores at call time, so a second call finds no blockedAction to repeat.
  const handleClose = (): void => {
    const { blockedAction, closePaywall } = paywall.getState();
    closePaywall();
    if (appState.getState().unlocked) blockedAction?.();
  };

  return (
    <ModalSheet onClose={handleClose} isDismissible={!request.isPending}>
      {isUnlocked ? (
        <StatusPanel
          icon="checkmark-circle"
          tone="success"
          title={t('paywall.successTitle')}
          message={t('paywall.successMessage')}
        >
          <ActionButton label={t('paywall.continue')} onPress={handleClose} />
        </StatusPanel>
      ) : (
        <UnlockOffer request={request} onClose={handleClose} />
      )}
    </ModalSheet>
  );
};

export const PaywallSheet = (): ReactElement | null => {
  const isOpen = useStore(useStores().paywall, state => state.isOpen);

  return isOpen ? <OpenPaywallSheet /> : null;
};
