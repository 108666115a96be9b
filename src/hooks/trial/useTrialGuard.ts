import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { getTrialStatus } from '@/utils/trial/getTrialStatus';

/** Returns a function that runs `action` now or, when the trial has ended, after the unlock. */
export function useTrialGuard(): (action: () => void) => void {
  const { clock } = useServices();
  const { appState, paywall } = useStores();

  return useCallback(
    action => {
      const isLocked = getTrialStatus(appState.getState(), clock.getTime()).kind === 'ended';
      if (isLocked) paywall.getState().openPaywall(action);
      else action();
    },
    [appState, clock, paywall]
  );
}
