import { createContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';

import { BOTTOM_BAR_HEIGHT, BottomBar } from './BottomBar';

const END_PADDING = 24;

/** The scroll view of the enclosing ScrollScreen. */
export const ScrollViewRefContext = createContext<
  AnimatedRef<KeyboardAwareScrollViewRef> | undefined
>(undefined);

interface ScrollScreenProps extends PropsWithChildren {
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
}

/** The body of a screen: it scrolls, and keeps the focused field clear of keyboard and footer. */
export const ScrollScreen = ({ footer, children }: ScrollScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(footer ? BOTTOM_BAR_HEIGHT : 0) + END_PADDING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: SCREEN_MARGIN,
          paddingTop: 4,
          paddingBottom: (footer ? 0 : insets.bottom) + END_PADDING,
        }}
      >
        <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
      </KeyboardAwareScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
};
