import type { TFunction } from 'i18next';

import type { OutcomeCounts } from '@/types/tryList';
import { calculateProgress } from '@/utils/tryLists/calculateProgress';

export function formatDoneCount(t: TFunction, outcomeCounts: OutcomeCounts): string {
  const { doneCount, entryCount } = calculateProgress(outcomeCounts);
  return entryCount === 0 ? t('saves.noSaves') : t('tryLists.progress', { doneCount, entryCount });
}

export function formatPercent(t: TFunction, outcomeCounts: OutcomeCounts): string {
  return t('tryLists.percent', { percent: calculateProgress(outcomeCounts).percent });
}
