import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';

/** The native header has a fixed height, and its buttons share one line with the title. */
const MAX_FONT_SCALE = 1.3;

/** Lays out the buttons on one side of the native header. */
export const HeaderButtons = ({ children }: PropsWithChildren): ReactElement => (
  <View className="flex-row items-center">
    <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
  </View>
);
