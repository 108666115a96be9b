import { type OutcomeCounts, OUTCOMES } from '@/types/tryList';

interface TryListProgress {
  /** The number of entries whose outcome is not Planned. */
  doneCount: number;
  entryCount: number;
  /** An integer: 0 for an empty list, and 100 only when no entry is Planned. */
  percent: number;
}

export function calculateProgress(outcomeCounts: OutcomeCounts): TryListProgress {
  const entryCount = OUTCOMES.reduce((sum, outcome) => sum + outcomeCounts[outcome], 0);
  const doneCount = entryCount - outcomeCounts.Planned;
  const roundedPercent = entryCount === 0 ? 0 : Math.round((doneCount / entryCount) * 100);
  const maxPercent = doneCount < entryCount ? 99 : 100;

  return { doneCount, entryCount, percent: Math.min(roundedPercent, maxPercent) };
}
