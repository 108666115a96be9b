import type { KeyValueStorage } from '@/platform/PlatformAdapters';

import { type AppStateStore, createAppStateStore } from './appStateStore';
import { createCaptureStore } from './captureStore';
import { createConfirmationStore } from './confirmationStore';
import { createIncomingShareStore } from './incomingShareStore';
import { createPaywallStore } from './paywallStore';
import { createPendingPreviewStore } from './pendingPreviewStore';
import { createSheetStore } from './sheetStore';
import { createSnackbarStore } from './snackbarStore';

/** The stores that live as long as the app. A list has its own filter and selection stores. */
export interface Stores {
  appState: AppStateStore;
  capture: ReturnType<typeof createCaptureStore>;
  confirmation: ReturnType<typeof createConfirmationStore>;
  incomingShare: ReturnType<typeof createIncomingShareStore>;
  paywall: ReturnType<typeof createPaywallStore>;
  pendingPreview: ReturnType<typeof createPendingPreviewStore>;
  sheet: ReturnType<typeof createSheetStore>;
  snackbar: ReturnType<typeof createSnackbarStore>;
}

export function createStores(storage: KeyValueStorage): Stores {
  return {
    appState: createAppStateStore(storage),
    capture: createCaptureStore(),
    confirmation: createConfirmationStore(),
    incomingShare: createIncomingShareStore(),
    paywall: createPaywallStore(),
    pendingPreview: createPendingPreviewStore(),
    sheet: createSheetStore(),
    snackbar: createSnackbarStore(),
  };
}
