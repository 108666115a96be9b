import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from './PlatformAdapters';

export const devicePhotoLibrary: PhotoLibrary = {
  async requestAddPermission() {
    const { granted } = await requestPermissionsAsync(/* writeOnly */ true);
    return granted;
  },
  async addImage(uri) {
    await Asset.create(uri);
  },
};
