import type {
  Clipboard,
  LinkOpener,
  NetworkMonitor,
  PhotoLibrary,
  ShareMenu,
  SystemUi,
} from '@/platform/PlatformAdapters';
import type { FilePickers, PickedFile } from '@/types/files';

/** Fakes that answer from plain fields and record what the app asks of them. */
export interface RecordingFakes {
  network: NetworkMonitor & { isConnected: boolean };
  clipboard: Clipboard & { text: string };
  linkOpener: LinkOpener & {
    installedSchemes: string[];
    openedUrls: string[];
    settingsOpenCount: number;
  };
  pickers: FilePickers & { pickedFiles: PickedFile[]; isCameraAllowed: boolean };
  shareMenu: ShareMenu & { sharedFiles: { uri: string; mime: string }[]; sharedUrls: string[] };
  photoLibrary: PhotoLibrary & { isAllowed: boolean; addedUris: string[] };
  systemUi: SystemUi & { languageCodes: string[] };
}

export function createRecordingFakes(): RecordingFakes {
  const fakes: RecordingFakes = {
    network: { isConnected: true, isOnline: async () => fakes.network.isConnected },
    clipboard: { text: '', readText: async () => fakes.clipboard.text },
    linkOpener: {
      installedSchemes: [],
      openedUrls: [],
      settingsOpenCount: 0,
      isAppInstalled: async scheme => fakes.linkOpener.installedSchemes.includes(scheme),
      async openUrl(url) {
        fakes.linkOpener.openedUrls.push(url);
      },
      async openSystemSettings() {
        fakes.linkOpener.settingsOpenCount += 1;
      },
    },
    pickers: {
      pickedFiles: [],
      isCameraAllowed: true,
      pickImages: async () => fakes.pickers.pickedFiles,
      pickDocuments: async () => fakes.pickers.pickedFiles,
      takePhoto: async () => fakes.pickers.pickedFiles,
      requestCameraPermission: async () => fakes.pickers.isCameraAllowed,
    },
    shareMenu: {
      sharedFiles: [],
      sharedUrls: [],
      async shareFile(uri, mime) {
        fakes.shareMenu.sharedFiles.push({ uri, mime });
      },
      async shareUrl(url) {
        fakes.shareMenu.sharedUrls.push(url);
      },
    },
    photoLibrary: {
      isAllowed: true,
      addedUris: [],
      requestAddPermission: async () => fakes.photoLibrary.isAllowed,
      async addImage(uri) {
        fakes.photoLibrary.addedUris.push(uri);
      },
    },
    systemUi: {
      languageCodes: ['en'],
      getLanguageCodes: () => fakes.systemUi.languageCodes,
      applyTheme: () => undefined,
      hideSplashScreen: () => undefined,
      playHaptic: () => undefined,
    },
  };
  return fakes;
}
