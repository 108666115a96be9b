import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';

import { useBackHandler } from './useBackHandler';
import { useIncomingShareHold } from './useIncomingShareHold';

/** Makes the calling sheet modal while it is mounted. */
export function useSheetRegistration(onBack: (() => void) | undefined): { isTopSheet: boolean } {
  const sheetId = useId();
  const { sheet: sheetStore, snackbar: snackbarStore } = useStores();
  const isTopSheet = useStore(sheetStore, state => state.openSheetIds.at(-1) === sheetId);

  useBackHandler(isTopSheet, () => onBack?.());
  useIncomingShareHold(true);

  useEffect(() => {
    // The keyboard and the snackbar of the screen behind would cover the sheet.
    Keyboard.dismiss();
    snackbarStore.getState().hideSnackbar();
    return sheetStore.getState().registerSheet(sheetId);
  }, [sheetStore, snackbarStore, sheetId]);

  return { isTopSheet };
}
