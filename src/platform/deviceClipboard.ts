import { getStringAsync, getUrlAsync, hasStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import type { Clipboard } from './PlatformAdapters';

export const deviceClipboard: Clipboard = {
  async readText() {
    // An iOS app can copy a link as a URL item with no text. `hasStringAsync` does not prompt.
    if (Platform.OS === 'ios' && !(await hasStringAsync())) return (await getUrlAsync()) ?? '';

    return getStringAsync();
  },
};
