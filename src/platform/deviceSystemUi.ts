import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { SystemUi } from './PlatformAdapters';

/** `Confirm` and `Segment_Tick` would reject on the Android versions that lack them. */
const ANDROID_HAPTICS = {
  selection: Haptics.AndroidHaptics.Context_Click,
  success: Haptics.AndroidHaptics.Virtual_Key,
};

export const deviceSystemUi: SystemUi = {
  getLanguageCodes: () => getLocales().flatMap(locale => locale.languageCode ?? []),
  applyTheme(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: SplashScreen.hide,
  playHaptic(kind) {
    // On Android the other two functions run the vibrator directly, for 50 ms or more.
    if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
    else if (kind === 'selection') void Haptics.selectionAsync();
    else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  },
};
