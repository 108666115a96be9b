import { clsx } from 'clsx';
import { type ReactElement, useContext } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { useTheme } from '@/context/ThemeContext';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const VARIANTS = {
  display: { className: 'text-display', weight: 'bold' },
  title: { className: 'text-title', weight: 'bold' },
  heading: { className: 'text-heading', weight: 'semibold' },
  button: { className: 'text-button', weight: 'semibold' },
  body: { className: 'text-body', weight: 'regular' },
  label: { className: 'text-label', weight: 'medium' },
  caption: { className: 'text-caption', weight: 'medium' },
  small: { className: 'text-small', weight: 'semibold' },
  overline: { className: 'text-small uppercase tracking-[0.5px]', weight: 'semibold' },
} as const;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TypographyProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
  /** Gives every digit the same width, for times and counters. */
  isTabular?: boolean;
}

export const Typography = ({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'text',
  isTabular = false,
  className,
  ...textProps
}: TypographyProps): ReactElement => {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);

  return (
    <Text
      className={clsx(VARIANTS[variant].className, WEIGHT_CLASSES[weight], className)}
      style={{ color: colors[color], ...(isTabular && TABULAR_STYLE) }}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
    />
  );
};
