import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/platform/PlatformAdapters';
import { type AppState, appStateSchema } from '@/types/appState';

export const APP_STATE_STORAGE_KEY = 'knackmark.appState';

interface AppStateActions {
  loadAppState: () => Promise<void>;
  /** Applies `changes` at once, and resolves when they are persisted. */
  updateAppState: (changes: Partial<AppState>) => Promise<void>;
}

export type AppStateStore = StoreApi<AppState & AppStateActions>;

export function createAppStateStore(storage: KeyValueStorage): AppStateStore {
  return createStore((set, get) => ({
    ...appStateSchema.parse({}),
    loadAppState: async () => {
      const storedJson = await storage.getItem(APP_STATE_STORAGE_KEY);
      set(appStateSchema.parse(JSON.parse(storedJson ?? '{}')));
    },
    updateAppState: changes => {
      set(changes);
      return storage.setItem(APP_STATE_STORAGE_KEY, JSON.stringify(get()));
    },
  }));
}
