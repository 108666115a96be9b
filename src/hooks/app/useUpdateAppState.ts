import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/context/StoresContext';
import type { AppState } from '@/types/appState';

import { useSnackbar } from './useSnackbar';

/** Returns a function that applies and persists `changes`, and reports a storage failure. */
export function useUpdateAppState(): (changes: Partial<AppState>) => void {
  const { t } = useTranslation();
  const { updateAppState } = useStores().appState.getState();
  const showSnackbar = useSnackbar();

  return useCallback(
    changes => {
      updateAppState(changes).catch(() =>
        showSnackbar({ text: t('common.writeError'), icon: 'alert-circle-outline' })
      );
    },
    [showSnackbar, t, updateAppState]
  );
}
