import { createStore, type StoreApi } from 'zustand';

interface PendingPreviewState {
  /** The stored saves whose preview is being fetched. */
  saveIds: string[];
  addPendingPreview: (saveId: string) => void;
  removePendingPreview: (saveId: string) => void;
}

export function createPendingPreviewStore(): StoreApi<PendingPreviewState> {
  return createStore((set, get) => ({
    saveIds: [],
    addPendingPreview: saveId => set({ saveIds: [...get().saveIds, saveId] }),
    removePendingPreview: saveId => set({ saveIds: get().saveIds.filter(id => id !== saveId) }),
  }));
}
