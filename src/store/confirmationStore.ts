import { createStore, type StoreApi } from 'zustand';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  onConfirm: () => void;
}

interface ConfirmationState {
  request: ConfirmationRequest | null;
  requestConfirmation: (request: ConfirmationRequest) => void;
  closeConfirmation: () => void;
}

export function createConfirmationStore(): StoreApi<ConfirmationState> {
  return createStore(set => ({
    request: null,
    requestConfirmation: request => set({ request }),
    closeConfirmation: () => set({ request: null }),
  }));
}
