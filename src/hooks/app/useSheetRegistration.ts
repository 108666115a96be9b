import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';

import { useBackHandler } from './useBackHandler';
import { useIncomingShareHold } from './useIncomingShareHold';

/** Makes the calling sheet modal while it is mounted. */
export function useSheetRegistration(onBack: (() => void) | undefined): { isTopSheet: boolean } {
  const sheetId = useId();
  const sheetStore = useStores().sheet;
  const isTopSheet = useStore(sheetStore, state => state.openSheetIds.at(-1) === sheetId);

  useBackHandler(isTopSheet, () => onBack?.());
  useIncomingShareHold(true);

  useEffect(() => {
    // The keyboard of a field behind the sheet would cover it.
    Keyboard.dismiss();
    return sheetStore.getState().registerSheet(sheetId);
  }, [sheetStore, sheetId]);

  return { isTopSheet };
}
