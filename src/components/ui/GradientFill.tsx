import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PRIMARY_GRADIENT } from '@/constants/theme';

/** Fills its parent with the brand gradient. Render it first, in a parent with `overflow-hidden`. */
export const GradientFill = (): ReactElement => (
  <LinearGradient
    colors={PRIMARY_GRADIENT}
    start={{ x: 0, y: 0.4 }}
    end={{ x: 1, y: 0.6 }}
    style={StyleSheet.absoluteFill}
  />
);
