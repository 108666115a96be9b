import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BOTTOM_BAR_HEIGHT } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { FLOATING_SHADOW, SCREEN_MARGIN } from '@/constants/theme';
import { useStores } from '@/context/StoresContext';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

export const Snackbar = (): ReactElement | null => {
  const insets = useSafeAreaInsets();
  const { message, hideSnackbar } = useStore(useStores().snackbar);
  const hasOpenSheet = useStore(useStores().sheet, state => state.openSheetIds.length > 0);

  useEffect(() => {
    if (!message) return undefined;

    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(hideSnackbar, message.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, hideSnackbar]);

  if (!message) return null;

  const { text, icon = 'checkmark-circle-outline', action } = message;
  // Clear of the main buttons, which are at the bottom of a screen but anywhere in a sheet.
  const anchor = hasOpenSheet
    ? { top: insets.top + 8 }
    : { bottom: insets.bottom + BOTTOM_BAR_HEIGHT + 8 };

  return (
    <KeyboardStickyView
      enabled={!hasOpenSheet}
      offset={{ opened: insets.bottom }}
      style={{ position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, ...anchor }}
    >
      <Animated.View entering={FadeIn.duration(150)}>
        <View
          className="min-h-[52px] flex-row items-center gap-3 rounded-button bg-text pl-4 pr-2"
          style={FLOATING_SHADOW}
        >
          <Icon name={icon} color="background" />
          <Typography weight="medium" color="background" role="alert" className="flex-1 py-3">
            {text}
          </Typography>
          {action && (
            <TextButton
              label={action.label}
              color="background"
              className="max-w-[45%]"
              onPress={() => {
                hideSnackbar();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
};
