import { createStore, type StoreApi } from 'zustand';

interface PaywallState {
  isOpen: boolean;
  /** The action that the lock refused. It runs after a successful unlock. */
  blockedAction: (() => void) | null;
  openPaywall: (blockedAction?: () => void) => void;
  closePaywall: () => void;
  /** Returns an increasing number that orders the billing answers about the entitlement. */
  allocateSequenceNumber: () => number;
  /** Returns false when an answer with a higher number has already been accepted. */
  acceptSequenceNumber: (sequenceNumber: number) => boolean;
}

export function createPaywallStore(): StoreApi<PaywallState> {
  let lastAllocatedNumber = 0;
  let lastAcceptedNumber = 0;

  return createStore(set => ({
    isOpen: false,
    blockedAction: null,
    openPaywall: blockedAction => set({ isOpen: true, blockedAction: blockedAction ?? null }),
    closePaywall: () => set({ isOpen: false, blockedAction: null }),
    allocateSequenceNumber: () => ++lastAllocatedNumber,
    acceptSequenceNumber: sequenceNumber => {
      if (sequenceNumber < lastAcceptedNumber) return false;

      lastAcceptedNumber = sequenceNumber;
      return true;
    },
  }));
}
