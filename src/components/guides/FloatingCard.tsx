import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { FLOATING_SHADOW } from '@/constants/theme';

export const FloatingCard = ({ children }: PropsWithChildren): ReactElement => (
  <View className="rounded-card" style={FLOATING_SHADOW}>
    <RowGroup>{children}</RowGroup>
  </View>
);
