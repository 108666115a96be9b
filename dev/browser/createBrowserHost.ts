import './browser.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { createPreviewFetcher } from '@/services/preview/createPreviewFetcher';
import type { DevelopmentHost } from '@dev/DevelopmentHost';
import { createFakeAdapters } from '@dev/fakes/createFakeAdapters';
import { FakeWebPage } from '@dev/fakes/FakeWebPage';

import { fetchAssetBytes, getAssetUrl } from './browserAssets';
import { createBrowserFileAdapters } from './createBrowserFileAdapters';
import { createBrowserSqlDriver } from './createBrowserSqlDriver';
import { loadPersistedFiles } from './loadPersistedFiles';

const MENU_KEY = 'F2';

/** Unlike a phone, a browser scrolls a clipped view to show the focused field of a rising sheet. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

export async function createBrowserHost(): Promise<DevelopmentHost> {
  // The bottom sheet's input calls this on blur; react-native-web has only the older name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  window.addEventListener('scroll', resetClippedScroll, true);

  const files = await loadPersistedFiles();
  const fakes = createFakeAdapters({
    files,
    sqlDriver: await createBrowserSqlDriver(files),
    generateId: randomUUID,
    getBaseTime: Date.now,
    WebPage: FakeWebPage,
  });
  fakes.systemUi.languageCodes = navigator.languages.map(tag => new Intl.Locale(tag).language);
  fakes.linkOpener.installedSchemes = ['vnd.youtube', 'spotify'];

  return {
    adapters: {
      ...fakes,
      ...createBrowserFileAdapters(fakes),
      keyValueStorage: AsyncStorage,
      previewFetcher: createPreviewFetcher(fetch),
      network: { isOnline: async () => navigator.onLine },
      clipboard: { readText: () => navigator.clipboard.readText() },
      linkOpener: {
        ...fakes.linkOpener,
        async openUrl(url) {
          window.open(url, '_blank', 'noopener');
        },
      },
    },
    getAssetUrl,
    async copyAsset(assetId, destinationUri) {
      fakes.fileSystem.writeBytes(destinationUri, await fetchAssetBytes(assetId));
    },
    registerMenuShortcut(openMenu) {
      window.addEventListener('keydown', event => event.key === MENU_KEY && openMenu());
    },
  };
}
