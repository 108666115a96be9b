import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { deviceClipboard } from './deviceClipboard';
import { deviceFilePickers } from './deviceFilePickers';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceLinkOpener } from './deviceLinkOpener';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { deviceShareMenu } from './deviceShareMenu';
import { deviceSqlDriver } from './deviceSqlDriver';
import { deviceSystemUi } from './deviceSystemUi';
import { DeviceWebPage } from './DeviceWebPage';
import { deviceZipArchiver } from './deviceZipArchiver';
import type { PlatformAdapters } from './PlatformAdapters';
import { useDeviceShareReceiver } from './useDeviceShareReceiver';

/** Also keeps the splash screen visible until `hideSplashScreen`, so call it before rendering. */
export function createDeviceAdapters(): Omit<PlatformAdapters, 'billing' | 'previewFetcher'> {
  void SplashScreen.preventAutoHideAsync();

  return {
    sqlDriver: deviceSqlDriver,
    keyValueStorage: AsyncStorage,
    fileSystem: deviceFileSystem,
    zipArchiver: deviceZipArchiver,
    clock: { getTime: Date.now },
    generateId: randomUUID,
    network: deviceNetworkMonitor,
    clipboard: deviceClipboard,
    linkOpener: deviceLinkOpener,
    pickers: deviceFilePickers,
    shareMenu: deviceShareMenu,
    photoLibrary: devicePhotoLibrary,
    systemUi: deviceSystemUi,
    useShareReceiver: useDeviceShareReceiver,
    WebPage: DeviceWebPage,
  };
}
