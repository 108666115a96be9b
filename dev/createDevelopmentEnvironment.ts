import { createStore, type StoreApi } from 'zustand';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { APP_STATE_STORAGE_KEY } from '@/store/appStateStore';

import type { DevelopmentHost } from './DevelopmentHost';
import { type AdjustableClock, createAdjustableClock } from './fakes/createAdjustableClock';
import { createFakeBilling, type FakeBilling, type StoreBehavior } from './fakes/createFakeBilling';
import { createFakePreviewFetcher } from './fakes/createFakePreviewFetcher';
import { createFakeShareReceiver } from './fakes/createFakeShareReceiver';
import { eraseAppData } from './sample/eraseAppData';
import { loadSampleVault, registerSamplePreviews } from './sample/loadSampleVault';

interface DevelopmentState {
  /** The app's React key, so incrementing it restarts the app. */
  launchCount: number;
  isMenuOpen: boolean;
  isOffline: boolean;
  clockOffsetDays: number;
  storeBehavior: StoreBehavior;
}

const INITIAL_STATE: DevelopmentState = {
  launchCount: 0,
  isMenuOpen: false,
  isOffline: false,
  clockOffsetDays: 0,
  storeBehavior: 'purchased',
};

/** The host's adapters with the development stand-ins, and the controls of the developer menu. */
export interface DevelopmentEnvironment {
  adapters: PlatformAdapters & { billing: FakeBilling; clock: AdjustableClock };
  store: StoreApi<DevelopmentState>;
  sendShare(text: string): void;
  restartApp(): void;
  resetToFreshInstall(): Promise<void>;
  loadSample(): Promise<void>;
}

export async function createDevelopmentEnvironment(
  host: DevelopmentHost
): Promise<DevelopmentEnvironment> {
  const { keyValueStorage, network } = host.adapters;
  const store = createStore(() => INITIAL_STATE);
  const shareReceiver = createFakeShareReceiver();
  const previewFetcher = createFakePreviewFetcher(host.adapters.previewFetcher);
  const { useShareReceiver: useHostShareReceiver } = host.adapters;
  const { useShareReceiver: useFakeShareReceiver } = shareReceiver;
  registerSamplePreviews(previewFetcher, host);
  host.registerMenuShortcut(() => store.setState({ isMenuOpen: true }));

  const adapters: DevelopmentEnvironment['adapters'] = {
    ...host.adapters,
    previewFetcher,
    billing: createFakeBilling(keyValueStorage),
    clock: createAdjustableClock(Date.now),
    network: { isOnline: async () => !store.getState().isOffline && network.isOnline() },
    useShareReceiver(onShare) {
      useHostShareReceiver(onShare);
      useFakeShareReceiver(onShare);
    },
  };

  store.subscribe(state => {
    adapters.clock.offsetDays = state.clockOffsetDays;
    adapters.billing.behavior = state.storeBehavior;
  });

  const isFirstLaunch = (await keyValueStorage.getItem(APP_STATE_STORAGE_KEY)) === null;
  if (isFirstLaunch) await loadSampleVault(adapters, host);

  const restartApp = (): void =>
    store.setState(state => ({ launchCount: state.launchCount + 1, isMenuOpen: false }));

  return {
    adapters,
    store,
    sendShare: shareReceiver.sendShare,
    restartApp,
    resetToFreshInstall: () => eraseAppData(adapters).then(restartApp),
    loadSample: () => loadSampleVault(adapters, host).then(restartApp),
  };
}
