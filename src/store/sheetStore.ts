import { createStore, type StoreApi } from 'zustand';

interface SheetState {
  /** In opening order, so the last one is on top. */
  openSheetIds: string[];
  /** Returns the function that unregisters the sheet. */
  registerSheet: (sheetId: string) => () => void;
}

export function createSheetStore(): StoreApi<SheetState> {
  return createStore((set, get) => ({
    openSheetIds: [],
    registerSheet: sheetId => {
      set({ openSheetIds: [...get().openSheetIds, sheetId] });
      return () => set({ openSheetIds: get().openSheetIds.filter(id => id !== sheetId) });
    },
  }));
}
