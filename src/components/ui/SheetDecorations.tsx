import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

// These replace the library's defaults, which ignore the theme and have English-only labels.

const BACKDROP_PROPS = { appearsOnIndex: 0, disappearsOnIndex: -1, opacity: 0.55 };

export const SheetBackdrop = (props: BottomSheetBackdropProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      {...BACKDROP_PROPS}
      accessibilityLabel={t('common.closeSheet')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
};

export const InertSheetBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" accessible={false} />
);

export const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={style} className="pointer-events-none rounded-t-sheet bg-surface" />
);

export const SheetHandle = (): ReactElement => (
  <View className="items-center pb-2 pt-2">
    <View className="h-1 w-9 rounded-full bg-border" />
  </View>
);
