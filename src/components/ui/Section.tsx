import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton, type TextButtonProps } from './TextButton';
import { Typography } from './Typography';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: TextButtonProps;
}

/** A titled block. Its 44-point header holds the space above it, so its parent needs no gap. */
export const Section = ({ title, action, children }: SectionProps): ReactElement => (
  <View>
    <View className="min-h-11 flex-row items-end justify-between gap-2">
      <Typography
        variant="overline"
        color="textMuted"
        role="heading"
        className="shrink px-1 pb-2 pt-3"
      >
        {title}
      </Typography>
      {action && <TextButton {...action} className="-mr-2 pt-3" />}
    </View>
    {children}
  </View>
);
