import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from './PlatformAdapters';

export const deviceSystemUi: SystemUi = {
  getLanguageCodes: () => getLocales().flatMap(locale => locale.languageCode ?? []),
  applyTheme(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: SplashScreen.hide,
  playHaptic(kind) {
    if (kind === 'selection') void Haptics.selectionAsync();
    else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  },
};
