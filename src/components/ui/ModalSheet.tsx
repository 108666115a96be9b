import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';
import { IsInSheetContext } from '@/context/IsInSheetContext';
import { useSheetRegistration } from '@/hooks/app/useSheetRegistration';

import { SheetBackground, SheetHandle } from './SheetDecorations';
import { Touchable } from './Touchable';

const TALL_SNAP_POINTS = ['100%'];
const BACKDROP_ANIMATION = FadeIn.duration(200);
const EXIT_ANIMATION = FadeOut.duration(150);

interface ModalSheetProps extends PropsWithChildren {
  /** Called for a swipe down, a backdrop tap and Android's back button. It must unmount the sheet. */
  onClose: () => void;
  /** Fills the screen and leaves scrolling to `children`, for a virtualised list. */
  isTall?: boolean;
  /** False blocks the swipe, the backdrop and the back button, while work cannot be cancelled. */
  isDismissible?: boolean;
  /** Called for the back button and VoiceOver's escape gesture while `isDismissible` is false. */
  onBlockedBack?: () => void;
}

/** A bottom sheet that is open for as long as it is mounted: `{isOpen && <ModalSheet />}`. */
export const ModalSheet = ({
  onClose,
  isTall = false,
  isDismissible = true,
  onBlockedBack,
  children,
}: ModalSheetProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const portalKey = useId();
  const handleBack = isDismissible ? onClose : onBlockedBack;
  const { isTopSheet } = useSheetRegistration(handleBack);
  const padding = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + 12 };

  return (
    <Portal>
      <Animated.View
        // The host sets no key, so a sheet would inherit the position of the one that it replaces.
        key={portalKey}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
        aria-hidden={!isTopSheet}
        onAccessibilityEscape={handleBack}
      >
        {/* The library's backdrop does not report a tap that comes before the sheet has risen. */}
        <Animated.View entering={BACKDROP_ANIMATION} style={StyleSheet.absoluteFill}>
          <View className="flex-1 bg-black/55">
            {isDismissible && (
              <Touchable
                label={t('common.closeSheet')}
                accessibilityHint={t('common.closeSheetHint')}
                onPress={() => onClose()}
                // Otherwise VoiceOver taps the centre of the screen, which can be inside the sheet.
                onAccessibilityTap={onClose}
                className="flex-1"
              />
            )}
          </View>
        </Animated.View>
        <BottomSheet
          // The default makes the whole sheet one element for VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onClose={onClose}
          enablePanDownToClose={isDismissible}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + SCREEN_MARGIN}
          keyboardBehavior={isTall ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <IsInSheetContext value>
            {isTall ? (
              <View className="flex-1" style={padding}>
                {children}
              </View>
            ) : (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={padding}
              >
                {children}
              </BottomSheetScrollView>
            )}
          </IsInSheetContext>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
};
