import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareMenu } from './PlatformAdapters';

export const deviceShareMenu: ShareMenu = {
  shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),
  async shareUrl(url) {
    // Android ignores the `url` field.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
