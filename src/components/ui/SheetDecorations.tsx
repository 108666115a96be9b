import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

// These replace the library's defaults, which ignore the theme and have English-only labels.

export const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={style} className="pointer-events-none rounded-t-sheet bg-surface" />
);

export const SheetHandle = (): ReactElement => (
  <View className="items-center pb-2 pt-2">
    <View className="h-1 w-9 rounded-full bg-border" />
  </View>
);
