import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listSavesWithoutPreview } from '@/database/saveRepository';
import { type LongTask, useLongTask } from '@/hooks/data/useLongTask';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import { fetchPreviews, type PreviewBatchSummary } from '@/services/capture/fetchPreviews';
import type { SaveReference } from '@/types/save';

export function useSavesWithoutPreview(
  saveIds: readonly string[]
): UseQueryResult<SaveReference[]> {
  return useVaultQuery(['savesWithoutPreview', saveIds], ({ database }) =>
    listSavesWithoutPreview(database, saveIds)
  );
}

export function useFetchPreviews(): LongTask<readonly SaveReference[], PreviewBatchSummary> {
  const { t } = useTranslation();

  return useLongTask(
    (services, saves, reportProgress) =>
      fetchPreviews(services, saves, t('saves.sharedMoment'), reportProgress),
    { isAllowedWhenLocked: true }
  );
}
