import * as Linking from 'expo-linking';

import type { LinkOpener } from './PlatformAdapters';

export const deviceLinkOpener: LinkOpener = {
  // app.json must declare `scheme`: otherwise iOS rejects and Android returns false.
  isAppInstalled: scheme => Linking.canOpenURL(`${scheme}://`),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: Linking.openSettings,
};
