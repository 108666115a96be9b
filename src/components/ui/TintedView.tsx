import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface TintedViewProps extends ViewProps {
  tone: Tone;
}

/** A view on the soft background of `tone`. */
export const TintedView = ({ tone, style, ...viewProps }: TintedViewProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={[{ backgroundColor: colors[TONES[tone].background] }, style]} {...viewProps} />
  );
};
