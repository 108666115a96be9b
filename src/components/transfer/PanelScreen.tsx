import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

/** Centres a status or progress panel on the screen. */
export const PanelScreen = ({
  footer,
  children,
}: ComponentProps<typeof ScrollScreen>): ReactElement => (
  <ScrollScreen footer={footer}>
    <View className="grow justify-center pb-8">{children}</View>
  </ScrollScreen>
);
