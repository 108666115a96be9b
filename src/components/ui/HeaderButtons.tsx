import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Lays out the buttons on one side of the native header. */
export const HeaderButtons = ({ children }: PropsWithChildren): ReactElement => (
  <View className="flex-row items-center">{children}</View>
);
