import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import { useConfirmation } from '@/hooks/app/useConfirmation';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useUpdateAppState } from '@/hooks/app/useUpdateAppState';
import { useStartCapture } from '@/hooks/capture/useStartCapture';

/** Lets the screen or sheet that the previous share opened acquire its hold. */
const DEQUEUE_DELAY_MS = 100;

/** Opens queued shares one at a time, whenever no form or sheet is open. */
export const IncomingShareRouter = (): null => {
  const { t } = useTranslation();
  const stores = useStores();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const updateAppState = useUpdateAppState();
  const startCapture = useStartCapture();
  const queueLength = useStore(stores.incomingShare, state => state.queuedShares.length);
  const isHeld = useStore(stores.incomingShare, state => state.holdCount > 0);

  const openNextShare = useEffectEvent(() => {
    const share = stores.incomingShare.getState().dequeueShare();
    if (!share) return;

    const openShare = (): void => startCapture({ text: share.text, title: share.title });
    if (!share.isLaunchShare) return openShare();

    if (share.text === stores.appState.getState().lastLaunchShareText) {
      // Android's replay after process death looks the same as sharing the link again.
      return requestConfirmation({
        title: t('capture.repeatedShareTitle'),
        message: t('capture.repeatedShareMessage'),
        confirmLabel: t('capture.repeatedShareConfirm'),
        isDestructive: false,
        onConfirm: openShare,
      });
    }
    updateAppState({ lastLaunchShareText: share.text });
    openShare();
  });

  useEffect(() => {
    if (queueLength === 0 || isHeld) return undefined;

    const timer = setTimeout(() => openNextShare(), DEQUEUE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queueLength, isHeld]);

  useEffect(
    () =>
      stores.incomingShare.subscribe((state, previousState) => {
        const hasNewShare = state.queuedShares.length > previousState.queuedShares.length;
        if (hasNewShare && state.holdCount > 0) {
          showSnackbar({ text: t('capture.shareQueued'), icon: 'link-outline' });
        }
      }),
    [stores, showSnackbar, t]
  );

  return null;
};
