import { useServices } from '@/context/ServicesContext';
import { useAppState } from '@/hooks/app/useAppState';
import { getTrialStatus, type TrialStatus } from '@/utils/trial/getTrialStatus';

/** Returns the status for display. To guard an action, use `useTrialGuard`. */
export function useTrialStatus(): TrialStatus {
  const { clock } = useServices();
  const firstSaveAt = useAppState(state => state.firstSaveAt);
  const unlocked = useAppState(state => state.unlocked);

  return getTrialStatus({ firstSaveAt, unlocked }, clock.getTime());
}
