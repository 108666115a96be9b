import { createStore, type StoreApi } from 'zustand';

interface SelectionState {
  isSelecting: boolean;
  selectedSaveIds: ReadonlySet<string>;
  /** Starts selecting if necessary. */
  toggleSave: (saveId: string) => void;
  replaceSelection: (saveIds: readonly string[]) => void;
  endSelection: () => void;
}

export type SelectionStore = StoreApi<SelectionState>;

export function createSelectionStore(): SelectionStore {
  return createStore((set, get) => ({
    isSelecting: false,
    selectedSaveIds: new Set(),
    toggleSave: saveId => {
      const selectedSaveIds = new Set(get().selectedSaveIds);
      if (selectedSaveIds.has(saveId)) selectedSaveIds.delete(saveId);
      else selectedSaveIds.add(saveId);
      set({ isSelecting: true, selectedSaveIds });
    },
    replaceSelection: saveIds => set({ selectedSaveIds: new Set(saveIds) }),
    endSelection: () => set({ isSelecting: false, selectedSaveIds: new Set() }),
  }));
}
