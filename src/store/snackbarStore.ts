import { createStore, type StoreApi } from 'zustand';

import type { IconName, UiAction } from '@/types/ui';

export interface SnackbarMessage {
  text: string;
  icon?: IconName;
  action?: UiAction;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  showSnackbar: (message: SnackbarMessage) => void;
  hideSnackbar: () => void;
}

export function createSnackbarStore(): StoreApi<SnackbarState> {
  return createStore(set => ({
    message: null,
    showSnackbar: message => set({ message }),
    hideSnackbar: () => set({ message: null }),
  }));
}
