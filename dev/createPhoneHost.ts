import { fetch } from 'expo/fetch';
import { Asset } from 'expo-asset';
import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceAdapters } from '@/platform/createDeviceAdapters';
import { createPreviewFetcher } from '@/services/preview/createPreviewFetcher';

import type { DevelopmentHost } from './DevelopmentHost';

export function createPhoneHost(): DevelopmentHost {
  const adapters = { ...createDeviceAdapters(), previewFetcher: createPreviewFetcher(fetch) };

  return {
    adapters,
    getAssetUrl: assetId => Asset.fromModule(assetId).uri,
    async copyAsset(assetId, destinationUri) {
      const { localUri } = await Asset.fromModule(assetId).downloadAsync();
      if (localUri === null) throw new Error(`Asset ${assetId} has no localUri after download`);
      await adapters.fileSystem.copyFile(localUri, destinationUri);
    },
    registerMenuShortcut(openMenu) {
      void registerDevMenuItems([
        { name: 'Knackmark menu', callback: openMenu, shouldCollapse: true },
      ]);
    },
  };
}
