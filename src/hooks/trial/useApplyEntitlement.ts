import { useStores } from '@/context/StoresContext';
import { useUpdateAppState } from '@/hooks/app/useUpdateAppState';

/**
 * Returns the only writer of `AppState.unlocked`. It ignores an answer whose `sequenceNumber` is
 * stale; an answer without one counts as the newest.
 */
export function useApplyEntitlement(): (unlocked: boolean, sequenceNumber?: number) => void {
  const { appState, paywall } = useStores();
  const updateAppState = useUpdateAppState();
  const { allocateSequenceNumber, acceptSequenceNumber } = paywall.getState();

  return (unlocked, sequenceNumber = allocateSequenceNumber()) => {
    if (!acceptSequenceNumber(sequenceNumber)) return;
    if (unlocked !== appState.getState().unlocked) updateAppState({ unlocked });
  };
}
