import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useStores } from '@/context/StoresContext';
import type { FilterStore } from '@/store/filterStore';
import type { SelectionStore } from '@/store/selectionStore';

/**
 * Resets the filter, and with it the scroll offset, when the list regains focus after a link was
 * saved into it, so that the new save is visible. A selection in progress is kept instead.
 */
export function useResetAfterCapture(
  filterStore: FilterStore,
  selectionStore: SelectionStore
): void {
  const captureStore = useStores().capture;
  const handledCaptureRef = useRef(captureStore.getState().lastCapture);

  useFocusEffect(
    useCallback(() => {
      const { lastCapture } = captureStore.getState();
      if (!lastCapture || lastCapture === handledCaptureRef.current) return;
      handledCaptureRef.current = lastCapture;

      const { filter, resetFilter } = filterStore.getState();
      const isInList = filter.topicId === null || lastCapture.topicIds.includes(filter.topicId);
      if (isInList && !selectionStore.getState().isSelecting) resetFilter();
    }, [captureStore, filterStore, selectionStore])
  );
}
