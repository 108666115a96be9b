import { createStore, type StoreApi } from 'zustand';

import type { IncomingShare } from '@/types/share';

interface IncomingShareState {
  queuedShares: IncomingShare[];
  /** The number of open forms and sheets. Shares stay queued until it is 0. */
  holdCount: number;
  enqueueShare: (share: IncomingShare) => void;
  dequeueShare: () => IncomingShare | undefined;
  /** Returns the function that releases the hold. */
  acquireHold: () => () => void;
}

export function createIncomingShareStore(): StoreApi<IncomingShareState> {
  return createStore((set, get) => ({
    queuedShares: [],
    holdCount: 0,
    enqueueShare: share => set({ queuedShares: [...get().queuedShares, share] }),
    dequeueShare: () => {
      const [share, ...queuedShares] = get().queuedShares;
      set({ queuedShares });
      return share;
    },
    acquireHold: () => {
      set({ holdCount: get().holdCount + 1 });
      return () => set({ holdCount: get().holdCount - 1 });
    },
  }));
}
