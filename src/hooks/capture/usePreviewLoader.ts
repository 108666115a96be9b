import { useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CONCURRENT_PREVIEWS } from '@/constants/limits';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { useVaultMutation } from '@/hooks/data/useVaultMutation';
import { loadPreview, type PreviewResult } from '@/services/capture/loadPreview';
import { storePreview } from '@/services/capture/storePreview';
import type { SaveReference } from '@/types/save';

export interface PreviewLoader {
  /** Returns the query for the preview of `url`. A screen and `fillPreview` share its request. */
  buildQuery: (url: string) => { queryKey: string[]; queryFn: () => Promise<PreviewResult> };
  /** Stores the preview in `save` when it arrives, even if the screen has closed by then. */
  fillPreview: (save: SaveReference, onDone?: (result: PreviewResult) => void) => void;
}

/** Loads previews, a few at a time. Closing the screen without saving aborts the requests. */
export function usePreviewLoader(): PreviewLoader {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { addPendingPreview, removePendingPreview } = useStores().pendingPreview.getState();
  const [limitConcurrency] = useState(() => pLimit(MAX_CONCURRENT_PREVIEWS));
  const [abortController] = useState(() => new AbortController());
  const hasStoredSaveRef = useRef(false);

  useEffect(
    () => () => {
      if (!hasStoredSaveRef.current) abortController.abort();
    },
    [abortController]
  );

  const buildQuery: PreviewLoader['buildQuery'] = url => ({
    queryKey: ['preview', url],
    queryFn: () => limitConcurrency(() => loadPreview(services, url, abortController.signal)),
  });

  const { mutate: fetchAndStore } = useVaultMutation(
    async (_, save: SaveReference) => {
      try {
        const result = await queryClient.fetchQuery(buildQuery(save.url));
        await storePreview(services, save.id, result, t('saves.sharedMoment'));
        return result;
      } finally {
        removePendingPreview(save.id);
      }
    },
    // A preview describes the source and changes nothing that the user wrote.
    { isAllowedWhenLocked: true }
  );

  return {
    buildQuery,
    fillPreview: (save, onDone) => {
      hasStoredSaveRef.current = true;
      addPendingPreview(save.id);
      fetchAndStore(save, { onSuccess: onDone });
    },
  };
}
