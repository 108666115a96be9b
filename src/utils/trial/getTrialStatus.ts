import { millisecondsInDay } from 'date-fns/constants';

import { TRIAL_DURATION_DAYS } from '@/constants/limits';
import type { AppState } from '@/types/appState';

/** Writes are locked in the `ended` state only. */
export type TrialStatus =
  | { kind: 'notStarted' }
  | { kind: 'active'; remainingDayCount: number }
  | { kind: 'ended' }
  | { kind: 'unlocked' };

export function getTrialStatus(
  { firstSaveAt, unlocked }: Pick<AppState, 'firstSaveAt' | 'unlocked'>,
  currentTime: number
): TrialStatus {
  if (unlocked) return { kind: 'unlocked' };
  if (firstSaveAt === null) return { kind: 'notStarted' };

  const elapsedDays = Math.max(0, currentTime - firstSaveAt) / millisecondsInDay;
  if (elapsedDays > TRIAL_DURATION_DAYS) return { kind: 'ended' };

  const remainingDayCount = Math.max(1, Math.ceil(TRIAL_DURATION_DAYS - elapsedDays));
  return { kind: 'active', remainingDayCount };
}
