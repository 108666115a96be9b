import { createStore, type StoreApi } from 'zustand';

interface CaptureState {
  /** A new object for each stored share or paste, which the lists compare by identity. */
  lastCapture: { topicIds: readonly string[] } | null;
  recordCapture: (topicIds: readonly string[]) => void;
}

export function createCaptureStore(): StoreApi<CaptureState> {
  return createStore(set => ({
    lastCapture: null,
    recordCapture: topicIds => set({ lastCapture: { topicIds } }),
  }));
}
