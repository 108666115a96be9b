import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 12;

/** The height of a bar with one row of buttons, above the bottom inset. */
export const BOTTOM_BAR_HEIGHT = 52 + 2 * VERTICAL_PADDING;

/** Holds a screen's main buttons above the home indicator, or above the keyboard. */
export const BottomBar = ({ children }: PropsWithChildren): ReactElement => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="flex-row gap-3 border-t border-border bg-surface px-4"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom: insets.bottom + VERTICAL_PADDING }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
};
