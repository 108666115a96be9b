import { millisecondsInDay } from 'date-fns/constants';

import type { Clock } from '@/platform/PlatformAdapters';

export interface AdjustableClock extends Clock {
  /** Days added to the base time. */
  offsetDays: number;
}

export function createAdjustableClock(getBaseTime: () => number): AdjustableClock {
  const clock: AdjustableClock = {
    offsetDays: 0,
    getTime: () => getBaseTime() + Math.round(clock.offsetDays * millisecondsInDay),
  };
  return clock;
}
