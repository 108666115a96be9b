import { createStore, type StoreApi } from 'zustand';

interface PaywallState {
  isOpen: boolean;
  /** The action that the lock refused. It runs after a successful unlock. */
  blockedAction: (() => void) | null;
  openPaywall: (blockedAction?: () => void) => void;
  closePaywall: () => void;
}

export function createPaywallStore(): StoreApi<PaywallState> {
  return createStore(set => ({
    isOpen: false,
    blockedAction: null,
    openPaywall: blockedAction => set({ isOpen: true, blockedAction: blockedAction ?? null }),
    closePaywall: () => set({ isOpen: false, blockedAction: null }),
  }));
}
