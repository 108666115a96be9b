import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

export const Spinner = ({ color = 'primary' }: { color?: ColorName }): ReactElement => {
  const { colors } = useTheme();

  return <ActivityIndicator size="small" color={colors[color]} aria-hidden />;
};
