import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from './Touchable';

// These replace the library's defaults, which ignore the theme and have English-only labels.

export const InertSheetBackdrop = (
  props: PropsWithChildren<BottomSheetBackdropProps>
): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.55}
    pressBehavior="none"
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);

export const SheetBackdrop = (props: BottomSheetBackdropProps): ReactElement => {
  const { t } = useTranslation();
  const { close } = useBottomSheet();

  return (
    <InertSheetBackdrop {...props}>
      <Touchable
        label={t('common.closeSheet')}
        accessibilityHint={t('common.closeSheetHint')}
        onPress={() => close()}
        // Otherwise VoiceOver taps the centre of the screen, which can be a control of the sheet.
        onAccessibilityTap={() => close()}
        className="flex-1"
      />
    </InertSheetBackdrop>
  );
};

export const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={style} className="pointer-events-none rounded-t-sheet bg-surface" />
);

export const SheetHandle = (): ReactElement => (
  <View className="items-center pb-2 pt-2">
    <View className="h-1 w-9 rounded-full bg-border" />
  </View>
);
